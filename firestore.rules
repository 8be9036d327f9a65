rules_version = '2';

// Clients read through listeners and write through callables. Whatever no rule allows is denied. Access is decided
// from the member or display document, because ID token claims go stale.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMember(companyId) {
      return get(/databases/$(database)/documents/companies/$(companyId)/members/$(request.auth.uid)).data;
    }

    function isActiveMember(companyId) {
      return request.auth != null && !('displayId' in request.auth.token) && getMember(companyId).status == 'active';
    }

    function isAdmin(companyId) {
      return isActiveMember(companyId) && getMember(companyId).role == 'admin';
    }

    function changesOnly(fieldName) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([fieldName]);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /invites/{inviteId} {
      allow read: if isAdmin(resource.data.companyId);
    }

    // This document never exists. Reading it tests the listener connection.
    match /status/connection {
      allow get: if request.auth != null;
    }

    match /companies/{companyId} {
      function getCompany() {
        return get(/databases/$(database)/documents/companies/$(companyId)).data;
      }

      function getDisplay() {
        return get(/databases/$(database)/documents/companies/$(companyId)/displays/$(request.auth.uid)).data;
      }

      function isPairedDisplay() {
        return request.auth != null && 'displayId' in request.auth.token && getDisplay().paired;
      }

      function canShowDepartment(departmentId) {
        return isPairedDisplay() && departmentId in getDisplay().departmentIds;
      }

      function isAssignedTo(departmentId) {
        return isActiveMember(companyId) && departmentId in getMember(companyId).departmentIds;
      }

      function isValidDisplayName(name) {
        return name is string && name == name.trim() && name.matches('[^\\p{Cc}]{1,40}');
      }

      allow get: if isActiveMember(companyId) || isPairedDisplay();

      match /branding/logo {
        allow get: if isActiveMember(companyId) || isPairedDisplay();
      }

      // A disabled or removed member reads their own document to learn why they are signed out.
      match /members/{userId} {
        allow get: if isUser(userId);
        allow read: if isAdmin(companyId);
        allow update: if isUser(userId)
          && resource.data.status == 'active'
          && changesOnly('displayName')
          && isValidDisplayName(request.resource.data.displayName);
      }

      match /departments/{departmentId} {
        allow read: if isActiveMember(companyId) || canShowDepartment(departmentId);
      }

      match /queueStats/{departmentId} {
        allow read: if isActiveMember(companyId) || canShowDepartment(departmentId);
      }

      match /counters/{counterId} {
        allow read: if isAdmin(companyId) || isAssignedTo(resource.data.departmentId);
      }

      // Earlier business dates are read through reports, where the server applies the plan's limits.
      match /tokens/{tokenId} {
        allow read: if (isAdmin(companyId) || isAssignedTo(resource.data.departmentId))
          && (resource.data.businessDate == getCompany().businessDate || resource.data.status in ['called', 'serving']);
      }

      // Rules cannot hide fields, so displays read this projection, which has no name, note or user id.
      match /displayTokens/{tokenId} {
        allow read: if canShowDepartment(resource.data.departmentId);
      }

      match /displays/{displayId} {
        allow get: if isUser(displayId);
        allow read: if isAdmin(companyId);
        allow update: if isUser(displayId)
          && resource.data.paired
          && changesOnly('lastSeenAt')
          && request.resource.data.lastSeenAt == request.time;
      }
    }
  }
}
