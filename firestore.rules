rules_version = '2';

// Roles are custom claims, which only the Admin SDK can set. A path that is not
// matched here, such as firmwareReleases, is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('role', null) == 'staff'
        && request.auth.token.get('operatorId', null) is string
        && request.auth.token.operatorId != '';
    }

    function isSameOperator(data) {
      return isStaff() && data.operatorId == request.auth.token.operatorId;
    }

    function isOwner(data) {
      return isSameOperator(data) && data.ownerId == request.auth.uid;
    }

    // A missing document may be read and deleted, so that both can be retried.
    function isMissing() {
      return isStaff() && resource == null;
    }

    // An equal updatedAt passes: a write whose reply was lost is sent again.
    function isLaterOwnerUpdate() {
      return isOwner(resource.data)
        && isOwner(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    function getTombstonePath(collectionName, id) {
      return /databases/$(database)/documents/tombstones/$(request.auth.uid)/$(collectionName)/$(id);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // The app checks the nested values against the full schema when it reads them.
    function isValidConfig(config) {
      return config is map
        && hasExactKeys(config, ['version', 'output', 'daliAddress', 'dt8', 'start',
          'timers', 'sensor', 'temp', 'insectDim', 'daylightGate', 'pst'])
        && config.version is int
        && config.output in ['PWM', 'DALI']
        && (config.daliAddress == null
          || (config.daliAddress is int && isInRange(config.daliAddress, 0, 63)))
        && config.dt8 is bool
        && config.timers is list
        && config.timers.size() <= 8
        && config.start is map
        && config.sensor is map
        && config.temp is map
        && config.insectDim is map
        && config.daylightGate is map
        && config.pst is map;
    }

    function isValidProfile(data) {
      return hasExactKeys(data, ['name', 'config', 'createdAt', 'updatedAt', 'ownerId', 'operatorId'])
        && isText(data.name, 40)
        && isValidConfig(data.config)
        && data.createdAt is timestamp
        && data.updatedAt is timestamp;
    }

    function isValidLocation(data) {
      return (data.lat == null && data.lon == null && data.locationUpdatedAt == null)
        || (isInRange(data.lat, -90, 90)
          && isInRange(data.lon, -180, 180)
          && (data.locationUpdatedAt == null || data.locationUpdatedAt is timestamp));
    }

    function isValidInstallation(data) {
      return hasExactKeys(data, ['serial', 'name', 'lat', 'lon', 'locationUpdatedAt',
          'photoUrl', 'updatedAt', 'ownerId', 'operatorId'])
        && data.serial is string
        && data.serial.matches('[A-Z0-9-]{4,20}')
        && isText(data.name, 200)
        && isValidLocation(data)
        && (data.photoUrl == null || isText(data.photoUrl, 2048))
        && data.updatedAt is timestamp;
    }

    match /profiles/{id} {
      allow get: if isMissing() || isSameOperator(resource.data);
      allow list: if isSameOperator(resource.data);
      allow create: if isOwner(request.resource.data)
        && isValidProfile(request.resource.data)
        && !exists(getTombstonePath('profiles', id));
      allow update: if isLaterOwnerUpdate()
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
      allow delete: if isMissing() || isOwner(resource.data);
    }

    // The id derives from the serial, so a later edit may create the record again.
    match /installations/{id} {
      allow get: if isMissing() || isSameOperator(resource.data);
      allow list: if isSameOperator(resource.data);
      allow create: if isOwner(request.resource.data)
        && isValidInstallation(request.resource.data)
        && (!exists(getTombstonePath('installations', id))
          || get(getTombstonePath('installations', id)).data.deletedAt < request.resource.data.updatedAt);
      allow update: if isLaterOwnerUpdate()
        && isValidInstallation(request.resource.data)
        && request.resource.data.serial == resource.data.serial;
      allow delete: if isMissing() || isOwner(resource.data);
    }

    // A user's deletions. They stop a delayed write of the same user from
    // creating the document again, and affect no other user.
    match /tombstones/{userId}/{collectionName}/{id} {
      allow get: if isStaff() && request.auth.uid == userId;
      allow create, update: if isStaff()
        && request.auth.uid == userId
        && collectionName in ['profiles', 'installations']
        && hasExactKeys(request.resource.data, ['deletedAt'])
        && request.resource.data.deletedAt is timestamp;
    }
  }
}
