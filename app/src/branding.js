// The app's name, written once. app.config.js reads this file too, so it is CommonJS.

module.exports = {
  APP_NAME: { en: 'Andon', ja: 'あんどん' },
  APP_SUBTITLE: { en: 'Taxi driver logbook', ja: 'タクシー乗務日報' },
  BRAND_BLUE: '#0B3576',
};
