<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Drive simulator</title>
  <style>
    body {
      display: flex;
      flex-wrap: wrap;
      gap: 32px;
      justify-content: center;
      margin: 24px;
      background: #141c2b;
      color: #e9eef6;
      font: 17px/1.5 system-ui;
    }
    iframe {
      width: 390px;
      height: clamp(640px, 100vh - 56px, 844px);
      border: 4px solid #3d485c;
      border-radius: 24px;
    }
    form {
      max-width: 320px;
    }
    label {
      display: block;
      padding: 8px;
    }
    output {
      color: #ffb81f;
    }
  </style>
  <iframe title="The app"></iframe>
  <form name="controls">
    <h1>Drive simulator</h1>
    <p>Sign in as<br /><output name="login"></output></p>
    <p>Press Depart and Passenger on, then set the car going.</p>
    <fieldset>
      <legend>The car</legend>
      <label><input type="radio" name="kmh" value="0" checked /> Stopped</label>
      <label><input type="radio" name="kmh" value="40" /> In town, 40 km/h</label>
      <label><input type="radio" name="kmh" value="120" /> Flat out, 120 km/h</label>
    </fieldset>
    <p><output name="heading"></output></p>
  </form>
  <script type="module" src="drive.js"></script>
</html>
