rules_version = '2';

// Only its owner reads or writes a driver's logbook. A client may write the fields listed here
// and no others, so roles and paid features belong to the server. The lists repeat
// core/records/schemas.js, and test/emulators/rules holds the two together.
//
// One write may evaluate 1,000 expressions. A ride takes about 600, and a profile with every field
// changed about 900. The app sends a refused profile again in halves, so that one may grow.

service cloud.firestore {
  match /databases/{database}/documents {

    // ----- Who is asking -----

    function hasSession() {
      return request.auth != null;
    }

    function isDriver(uid) {
      return hasSession() && request.auth.uid == uid;
    }

    // A deleted account's token lives for up to an hour, so deleteAccount leaves a marker first.
    function owns(uid) {
      return isDriver(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    // ----- Values -----

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // NaN fails both comparisons.
    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isInstant(value) {
      return value is int && value >= 0 && value <= 4102444800000;
    }

    function isRideYen(value) {
      return value is int && value >= 0 && value <= 200000;
    }

    function isMetres(value) {
      return isInt(value, 0, 10000000);
    }

    function isPlace(lat, lng) {
      return (lat == null || isNumber(lat, -90, 90)) && (lng == null || isNumber(lng, -180, 180));
    }

    function isName(value) {
      return value is string && value.size() <= 60;
    }

    function isNote(value) {
      return value is string && value.size() <= 500;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // Rules cannot loop, so the list is checked as one text. Only strings survive the way back.
    function isIdList(ids) {
      return ids is list && ids.size() <= 100 && (ids.size() == 0 || (
        ids.join(',').split(',') == ids
        && (ids.join(',') + ',').matches('([A-Za-z0-9_-]{1,128},)+')));
    }

    function isClock(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isRegion(value) {
      return value in ['wards_mm', 'tama'];
    }

    function isPayment(value) {
      return value in [null, 'cash', 'card', 'qr', 'ticket', 'app'];
    }

    // ----- Edits -----

    function stored() {
      return resource == null ? {} : resource.data;
    }

    // Whatever is off the list must stay as the server left it, or stay absent.
    function changesOnly(fields) {
      return request.resource.data.updatedAt == request.time
        && request.resource.data.diff(stored()).affectedKeys().hasOnly(fields.concat(['updatedAt']));
    }

    // The greater (editedAt, deviceId) wins. An equal one is a retry.
    function isNotOlder(edit, old) {
      return !(old.get('editedAt', null) is int)
        || edit.editedAt > old.editedAt
        || (edit.editedAt == old.editedAt && edit.deviceId >= old.deviceId);
    }

    // A record is whole and valid, or else a tombstone with none of its fields.
    function isEdit(id, fields, hasValidFields) {
      let edit = request.resource.data;
      return changesOnly(fields.concat(['id', 'editedAt', 'deviceId', 'deleted']))
        && edit.id == id && isId(id)
        && isInt(edit.editedAt, 0, 9007199254740991) && isId(edit.deviceId)
        && isNotOlder(edit, stored())
        && ('deleted' in edit
          ? edit.deleted == true && !edit.keys().hasAny(fields)
          : hasValidFields);
    }

    // ----- A driver's logbook. No client deletes a document. -----

    match /users/{uid} {
      // Each field has its own version: a text that sorts as (editedAt, deviceId) does.
      function isProfileEdit(user) {
        let versions = user.get('versions', {});
        let oldVersions = stored().get('versions', {});
        let stamped = versions.diff(oldVersions).affectedKeys();
        let edit = {
          'fields': user.diff(stored()).affectedKeys().union(stamped),
          'versions': versions,
          'oldVersions': oldVersions
        };
        let fields = [
          'createdAt', 'region', 'dailyGoalYen', 'payRatePct', 'payBeforeTax', 'payThresholdKind',
          'payThresholdYen', 'payLowerRatePct', 'payBaseYen', 'closingDay', 'workPattern',
          'driverName', 'carNumber', 'theme', 'language', 'keepAwake', 'secretMode'
        ];
        return changesOnly(fields.concat(['versions'])) && stamped.hasOnly(fields)
          && sets(edit, 'createdAt', isInstant(user.createdAt))
          && sets(edit, 'region', isRegion(user.region))
          && sets(edit, 'dailyGoalYen', isInt(user.dailyGoalYen, 0, 2000000))
          && sets(edit, 'payRatePct', isNumber(user.payRatePct, 0, 100))
          && sets(edit, 'payBeforeTax', user.payBeforeTax is bool)
          && sets(edit, 'payThresholdKind',
            user.payThresholdKind in ['none', 'lower_rate', 'base_plus'])
          && sets(edit, 'payThresholdYen', isInt(user.payThresholdYen, 0, 10000000))
          && sets(edit, 'payLowerRatePct', isNumber(user.payLowerRatePct, 0, 100))
          && sets(edit, 'payBaseYen', isInt(user.payBaseYen, 0, 10000000))
          && sets(edit, 'closingDay', isInt(user.closingDay, 1, 31))
          && sets(edit, 'workPattern', user.workPattern in ['alternate', 'daily'])
          && sets(edit, 'driverName', isName(user.driverName))
          && sets(edit, 'carNumber', isName(user.carNumber))
          && sets(edit, 'theme', user.theme in ['system', 'light', 'dark'])
          && sets(edit, 'language', user.language in ['system', 'ja', 'en'])
          && sets(edit, 'keepAwake', user.keepAwake is bool)
          && sets(edit, 'secretMode', user.secretMode is bool);
      }

      // The edit leaves this field alone, or gives it a valid value that is not older.
      function sets(edit, field, isValid) {
        return !(field in edit.fields) || (isValid
          && edit.versions[field].matches('[0-9]{16}:[A-Za-z0-9_-]{1,128}')
          && edit.versions[field] >= edit.oldVersions.get(field, ''));
      }

      allow get: if owns(uid);
      allow create, update: if owns(uid) && isProfileEdit(request.resource.data);

      match /shifts/{id} {
        function isShift(shift) {
          return shift.userId == uid && isId(shift.reportId)
            && shift.status in ['active', 'closed']
            && isInstant(shift.departAt) && isPlace(shift.departLat, shift.departLng)
            && (shift.returnAt == null || isInstant(shift.returnAt))
            && isPlace(shift.returnLat, shift.returnLng)
            && (shift.trackingDeviceId == null || isId(shift.trackingDeviceId))
            && isMetres(shift.distanceM)
            && isInt(shift.lumpRevenueYen, 0, 2000000) && isInt(shift.lumpRides, 0, 500)
            && isName(shift.driverName) && isName(shift.carNumber)
            && (shift.departOdometerKm == null || isInt(shift.departOdometerKm, 0, 9999999))
            && (shift.returnOdometerKm == null || isInt(shift.returnOdometerKm, 0, 9999999))
            && isNote(shift.note) && shift.needsReview is bool && shift.manual is bool;
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid) && isEdit(id, [
          'userId', 'reportId', 'status', 'departAt', 'departLat', 'departLng', 'returnAt',
          'returnLat', 'returnLng', 'trackingDeviceId', 'distanceM', 'lumpRevenueYen', 'lumpRides',
          'driverName', 'carNumber', 'departOdometerKm', 'returnOdometerKm', 'note',
          'needsReview', 'manual'
        ], isShift(request.resource.data));
      }

      match /rides/{id} {
        function isRide(ride) {
          return isId(ride.shiftId)
            && isInstant(ride.onAt) && isPlace(ride.onLat, ride.onLng)
            && (ride.offAt == null || isInstant(ride.offAt)) && isPlace(ride.offLat, ride.offLng)
            && isName(ride.onPlace) && isName(ride.offPlace)
            && (ride.waitCell == null || ride.waitCell.matches('[0-9]{9}'))
            && ride.method in [null, 'app', 'cruise', 'stand', 'venue_wait', 'company']
            && isPayment(ride.payment)
            && isPayment(ride.secondPayment) && isRideYen(ride.secondPaymentYen)
            && isMetres(ride.distanceM)
            && isRideYen(ride.computedFareYen) && isRideYen(ride.fareYen)
            && isRideYen(ride.pickupFeeYen) && isRideYen(ride.tollYen) && isRideYen(ride.ownTollYen)
            && isInt(ride.passengers, 0, 20)
            && ride.weather in [null, 'clear', 'cloudy', 'rain', 'snow']
            && isNote(ride.note) && ride.needsReview is bool && ride.manual is bool;
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid) && isEdit(id, [
          'shiftId', 'onAt', 'onLat', 'onLng', 'offAt', 'offLat', 'offLng', 'onPlace', 'offPlace',
          'waitCell', 'method', 'payment', 'secondPayment', 'secondPaymentYen', 'distanceM',
          'computedFareYen', 'fareYen', 'pickupFeeYen', 'tollYen', 'ownTollYen', 'passengers',
          'weather', 'note', 'needsReview', 'manual'
        ], isRide(request.resource.data));
      }

      match /breaks/{id} {
        function isBreak(rest) {
          return isId(rest.shiftId)
            && isInstant(rest.startAt) && (rest.endAt == null || isInstant(rest.endAt))
            && isPlace(rest.lat, rest.lng) && isName(rest.place);
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid) && isEdit(id, [
          'shiftId', 'startAt', 'endAt', 'lat', 'lng', 'place'
        ], isBreak(request.resource.data));
      }

      match /reports/{id} {
        function isReport(report) {
          return report.userId == uid
            && report.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && isIdList(report.shiftIds)
            && (report.mergedFrom == null || isIdList(report.mergedFrom));
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid) && isEdit(id, [
          'userId', 'date', 'shiftIds', 'mergedFrom'
        ], isReport(request.resource.data));
      }

      match /fareTables/{id} {
        function isFareTable(table) {
          return isRegion(table.region)
            && isInt(table.baseYen, 0, 10000) && table.baseYen % 10 == 0
            && isInt(table.baseM, 0, 10000)
            && isInt(table.stepYen, 10, 1000) && table.stepYen % 10 == 0
            && isInt(table.stepM, 10, 5000)
            && isInt(table.nightPct, 0, 100) && table.nightRule in ['fare', 'distance']
            && isClock(table.nightStart) && isClock(table.nightEnd)
            && isInt(table.timeChargeS, 0, 600)
            && isInt(table.discountPct, 0, 50) && isRideYen(table.discountAboveYen);
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid) && isEdit(id, [
          'region', 'baseYen', 'baseM', 'stepYen', 'stepM', 'nightPct', 'nightStart', 'nightEnd',
          'nightRule', 'timeChargeS', 'discountPct', 'discountAboveYen'
        ], isFareTable(request.resource.data));
      }

      match /cellNames/{id} {
        function isCellName(cell) {
          return isName(cell.name) && cell.name != '';
        }

        allow read: if owns(uid);
        allow create, update: if owns(uid)
          && isEdit(id, ['name'], isCellName(request.resource.data));
      }
    }

    // ----- Written by the server alone. What is not named here is closed to every client. -----

    match /alerts/{id} {
      allow read: if hasSession();
    }

    match /pooledCells/{id} {
      allow read: if hasSession();
    }

    match /pooledPacks/{id} {
      allow read: if hasSession();
    }

    // Lets a phone that was offline learn why it is refused.
    match /deletedAccounts/{uid} {
      allow get: if isDriver(uid);
    }
  }
}
