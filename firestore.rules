rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules, and
// they alone write products, money, data, case status and roles.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone can create a Firebase user; only the server sets this claim.
    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    function isCustomer(uid) {
      return hasRole('customer') && request.auth.uid == uid;
    }

    // Revoking removes this document, which ends access before the token does.
    function isAgent() {
      return hasRole('agent')
        && exists(/databases/$(database)/documents/agents/$(request.auth.uid));
    }

    // A token outlives its session by up to an hour.
    function sessionIsOpen(user) {
      return request.auth.token.auth_time * 1000 >= user.data.sessionsFromMs;
    }

    function isOwner(uid) {
      return isCustomer(uid) && sessionIsOpen(get(/databases/$(database)/documents/users/$(uid)));
    }

    // A member's uid is the holder's, an underscore and more. Only the server chooses uids.
    function isInAccount(account) {
      return request.auth != null
        && request.auth.uid.split('_')[0] == account && isOwner(request.auth.uid);
    }

    function isHolder(account) {
      return isCustomer(account) && isInAccount(account);
    }

    match /{catalogue}/{id} {
      allow read: if catalogue in ['packages', 'stores', 'devices'];
    }

    match /carrier/{id} {
      allow read: if true;
    }

    // Their codes are for accounts' holders.
    match /benefits/{id} {
      allow read: if request.auth != null && isHolder(request.auth.uid);
    }

    match /agents/{uid} {
      // A revoked agent sees their own go. Queues say which colleague answered.
      allow get: if (hasRole('agent') && request.auth.uid == uid) || isAgent();
    }

    match /simOrders/{id} {
      allow read: if isAgent();
    }

    // The agents' queues are collection-group queries.
    match /{anyUser=**}/cases/{id} {
      allow read: if isAgent();
    }

    match /{anyUser=**}/chats/{id} {
      allow read: if isAgent() && (resource == null || resource.data.handedOff == true);
    }

    match /users/{uid} {
      allow get: if isCustomer(uid) && (resource == null || sessionIsOpen(resource));

      match /{owned}/{id} {
        allow read: if owned in [
          'products', 'usage', 'movements', 'transfers', 'contacts', 'payments', 'cases', 'chats'
        ] && isOwner(uid);
        allow read: if owned in [
          'bills', 'charges', 'refunds', 'activations', 'redemptions', 'formerProducts'
        ] && isHolder(uid);
        allow read: if owned == 'namedLines' && isInAccount(uid);
      }

      match /cases/{caseId}/{part}/{id} {
        allow read: if part in ['messages', 'photos'] && (isOwner(uid) || isAgent());
      }

      match /chats/{chatId}/messages/{id} {
        // A chat that went with its account is empty, not a denial that would sign the agent out.
        function isHandedOffOrGone(chat) {
          return !exists(chat) || get(chat).data.handedOff == true;
        }

        allow read: if isOwner(uid) || (isAgent()
          && isHandedOffOrGone(/databases/$(database)/documents/users/$(uid)/chats/$(chatId)));
      }

      // Deleting sets a flag, so that an older edit cannot bring a contact back.
      match /contacts/{id} {
        function areDates(editedAt, latest) {
          return editedAt.keys().hasOnly(['name', 'phone'])
            && editedAt.name is int && editedAt.name <= latest
            && editedAt.phone is int && editedAt.phone <= latest;
        }

        function isOwnContact(contact) {
          return isOwner(uid)
            && contact.keys().hasOnly(['id', 'userId', 'name', 'phone', 'updatedAt', 'editedAt', 'deleted', 'syncedAt'])
            && contact.id == id && id.size() <= 64
            && contact.userId == uid
            && contact.name is string && contact.name.size() <= 80
            && contact.phone is string && contact.phone.size() <= 32
            && contact.deleted is bool
            // An edit dated far ahead would beat every later one.
            && contact.updatedAt is int && contact.updatedAt <= request.time.toMillis() + 300000
            && (!('editedAt' in contact) || areDates(contact.editedAt, contact.updatedAt))
            && contact.syncedAt == request.time;
        }

        allow create: if isOwnContact(request.resource.data);
        allow update: if isOwnContact(request.resource.data)
          && request.resource.data.updatedAt >= resource.data.updatedAt;
      }
    }
  }
}
