openapi: 3.0.3
info:
  title: Foodtruck Finder API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: |-
        Delete the account at once, with its favourites, tokens, passkeys and alert log.

        Trucks with no other owner are deleted, and events that have not ended are cancelled.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/events:
    get:
      operationId: listOrganisedEvents
      description: List the user's upcoming events, soonest first, or ended ones,
        latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: hasEnded
        schema:
          type: boolean
          default: false
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisedEventPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/events/{event_id}:
    get:
      operationId: getOrganisedEvent
      description: Return an event in any status with each truck's state. Organiser
        only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventRoster'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/export:
    get:
      operationId: exportAccount
      description: Return the personal data stored about the user, without secrets.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/trucks:
    get:
      operationId: listOwnedTrucks
      description: List the user's trucks by name, including drafts and hidden ones.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedTruckPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/schedule:
    post:
      operationId: listUpcomingAlerts
      description: Return the alerts of the next 24 hours in order of priority, and
        stores nothing.
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertScheduleRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Alert'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /appearances:
    get:
      operationId: getDaySchedule
      description: Return what overlaps `date`, in its own timezone, and has not ended.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 60
          minimum: 1
        required: true
      tags:
      - appearances
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DaySchedule'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createAppearance
      description: Create an appearance in the timezone of its position. A repeated
        `id` updates it.
      tags:
      - appearances
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppearanceCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appearance'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /appearances/{appearance_id}:
    put:
      operationId: updateAppearance
      description: |-
        Replace an appearance. A new start, position or truck resets its live status.

        A cancelled appearance stays cancelled. Moving one to another truck detaches it from
        its series.
      parameters:
      - in: path
        name: appearance_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appearances
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppearanceUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appearance'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAppearance
      description: Delete an appearance. Also succeeds when it is already deleted.
      parameters:
      - in: path
        name: appearance_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: scope
        schema:
          enum:
          - this
          - following
          type: string
          default: this
          minLength: 1
        description: '`following` includes the later weeks of the appearance''s series.'
      tags:
      - appearances
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /appearances/{appearance_id}/live-status:
    patch:
      operationId: updateLiveStatus
      description: Set the given parts of the live status, from 25 hours before start
        to the planned end.
      parameters:
      - in: path
        name: appearance_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appearances
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLiveStatusRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appearance'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /appearances/{appearance_id}/restore:
    post:
      operationId: restoreAppearance
      description: Schedule a cancelled appearance again, unless it would overlap
        another.
      parameters:
      - in: path
        name: appearance_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appearances
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appearance'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code:
    post:
      operationId: sendSignInCode
      description: |-
        Email a six-digit code, whether or not the address has an account.

        The email is in the language of Accept-Language.

        Errors: `address_locked` and `too_many_codes` (429), `email_not_sent` (503).
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkey/options:
    post:
      operationId: beginPasskeySignIn
      description: 'Begin a sign-in with any discoverable passkey. Error: `passkeys_not_configured`.'
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyCeremony'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkey/verify:
    post:
      operationId: verifyPasskeySignIn
      description: |-
        Complete a sign-in.

        Errors: `challenge_expired`, `passkey_unknown`, `passkey_invalid`, `account_suspended`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCredentialRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: |-
        Answer 401 after sign-out or expiry, and for a suspended account.

        For a deleted account the 401 has the code `account_deleted`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke the refresh token and the device's push token. Can be repeated.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: |-
        Sign in, and create the account if it is new. A code works once, for 10 minutes.

        Errors: `code_incorrect` and `code_expired` (400), `account_suspended` (403), and
        `address_locked` (429) for 15 minutes after the fifth incorrect code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /cancellations:
    post:
      operationId: createCancellation
      description: Cancel an appearance. DELETE /cancellations/{id} undoes it.
      tags:
      - cancellations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cancellation'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /cancellations/{cancellation_id}:
    delete:
      operationId: undoCancellation
      description: Restore all appearances of a cancellation or holiday, or none if
        one would overlap.
      parameters:
      - in: path
        name: cancellation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cancellations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /configuration:
    get:
      operationId: getConfiguration
      description: Return this deployment's legal and contact addresses; null where
        one is not set.
      tags:
      - configuration
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Configuration'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events:
    get:
      operationId: listEvents
      description: List the published events that have not ended, everywhere, by start
        date.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      tags:
      - events
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPreviewPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createEvent
      description: Create an event. Publishing needs accepted terms. A repeated id
        updates the event.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}:
    get:
      operationId: getEvent
      description: Return a published or cancelled event with its accepted trucks.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateEvent
      description: |-
        Edit an event. Organiser only.

        A new place or time carries over to the linked appearances that have not ended, and their
        operators get an email. Dates that remain keep their appearances; those of removed dates
        move to the added dates in order. An appearance that is left over, or that would overlap
        another of its truck, is cancelled.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteDraftEvent
      description: Delete a draft. A published event is cancelled instead. Organiser
        only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/cancel:
    post:
      operationId: cancelEvent
      description: Cancel an event and its appearances permanently, and email the
        trucks. Organiser only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/invitations:
    post:
      operationId: inviteTrucks
      description: |-
        Invite published trucks and email their owners. Organiser only.

        A truck that is already invited, accepted or asking to join keeps its state.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/participations/{truck_id}/accept:
    post:
      operationId: acceptRequest
      description: Accept a truck's request, which creates its appearances. Organiser
        only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/participations/{truck_id}/decline:
    post:
      operationId: declineRequest
      description: Decline a truck's request. Organiser only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/participations/{truck_id}/withdraw:
    post:
      operationId: withdrawInvitation
      description: Take back an invitation, or remove a truck and cancel its appearances.
        Organiser only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/{event_id}/publish:
    post:
      operationId: publishEvent
      description: Publish a draft. Needs accepted terms. Organiser only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favourites:
    get:
      operationId: listFavourites
      description: List the trucks that the user follows, oldest first, without deleted
        ones.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      tags:
      - favourites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouritePage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favourites/{truck_id}:
    put:
      operationId: addFavourite
      description: 'Follow the truck. Error: `truck_gone` (404) for an unknown or
        deleted truck.'
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favourites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeFavourite
      description: Unfollow the truck. Succeeds also when it was not followed.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favourites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode:
    get:
      operationId: geocode
      description: |-
        Return up to 10 towns, streets and addresses, the best match first.

        Case, accents, postcodes and unrecognised trailing words are ignored. An unknown house
        number gives its street, and an unknown street its town: see `matchType`.
        Towns: GeoNames, CC BY 4.0. Streets: © OpenStreetMap contributors, ODbL.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: 'With lng: ranks nearby results higher.'
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: A town, street or address, or its start.
        required: true
      - in: query
        name: townsOnly
        schema:
          type: boolean
          default: false
      tags:
      - geocode
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GeocodeResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode/nearest:
    post:
      operationId: findNearestPlace
      description: |-
        Return the nearest address within 100 m, else the town, else null.

        It stores nothing; POST keeps the exact position out of URLs.
      tags:
      - geocode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearestPlaceResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode/timezone:
    post:
      operationId: findTimezone
      description: Return the timezone of an appearance at this position. POST keeps
        it out of URLs.
      tags:
      - geocode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timezone'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      description: Answer 200 when the database answers, else 503.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /holidays:
    post:
      operationId: createHoliday
      description: |-
        Cancel the truck's appearances that start on these local dates and have not ended.

        DELETE /cancellations/{id} undoes it.
      tags:
      - holidays
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cancellation'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /images:
    post:
      operationId: uploadImage
      description: |-
        Store an image as WebP: upright, resized and without EXIF data.

        Send the returned URL with a truck, post or event within 24 hours; unused images are then
        deleted. Errors: `image_too_large`, `image_too_many_pixels`, `image_format_unsupported`,
        `image_damaged`, `id_taken`.
      tags:
      - images
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedImage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /news:
    get:
      operationId: listNews
      description: List the posts of published trucks, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: truckIds
        schema:
          type: string
          maxLength: 150
        description: 'Only posts of these trucks: up to 150 comma-separated ids.'
      tags:
      - news
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsFeedPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createNewsPost
      description: |-
        Publish a post of an owned truck. The owner's repeat updates that post.

        Errors: `id_taken`, `image_not_found`, `terms_not_accepted`.
      tags:
      - news
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewsPostCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsPost'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /news/{post_id}:
    put:
      operationId: updateNewsPost
      description: Replace a post's text and image. Its truck and publication time
        never change.
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - news
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewsPostUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsPost'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteNewsPost
      description: Delete a post of an owned truck.
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - news
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /passkeys:
    get:
      operationId: listPasskeys
      description: List the user's passkeys, oldest first. An account has at most
        10.
      tags:
      - passkeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: registerPasskey
      description: |-
        Complete a registration. A repeat returns the same passkey.

        Errors: `challenge_expired` and `passkey_invalid`.
      tags:
      - passkeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCredentialRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /passkeys/{passkey_id}:
    delete:
      operationId: deletePasskey
      description: Remove the passkey if it is the user's.
      parameters:
      - in: path
        name: passkey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passkeys
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /passkeys/options:
    post:
      operationId: beginPasskeyRegistration
      description: 'Begin a registration. Errors: `passkeys_not_configured`, `too_many_passkeys`.'
      tags:
      - passkeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyCeremony'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /profile:
    get:
      operationId: getProfile
      description: Return the signed-in user's account and settings.
      tags:
      - profile
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProfile
      description: Change the given settings and leave the others.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /profile/terms-acceptance:
    put:
      operationId: acceptTerms
      description: Accept the terms of use. Until then, publishing fails with `terms_not_accepted`.
      tags:
      - profile
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /push-tokens:
    post:
      operationId: registerPushToken
      description: Register this device for the user's alerts. Signing out revokes
        the token.
      tags:
      - push-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports:
    post:
      operationId: createReport
      description: |-
        Report a public truck, post or event to the staff, anonymously.

        Answers 404 when the target is not public, and 429 after 20 reports an hour per client.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /series:
    post:
      operationId: createSeries
      description: |-
        Create one appearance a week at the same local times, with `id` as their seriesId.

        When a week is refused, nothing is created and details.conflictingDates names the dates.
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeriesWriteResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /series/{series_id}/extend:
    post:
      operationId: extendSeries
      description: Repeat the series' last appearance up to 12 weeks from now, and
        return the new ones.
      parameters:
      - in: path
        name: series_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkipDatesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeriesWriteResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync:
    get:
      operationId: sync
      description: |-
        Return a snapshot of an area, or its changes since a cursor.

        A snapshot holds the area's appearances of the next 14 days, its events with their
        accepted participations, the newest 100 posts of all trucks, and the trucks that these
        refer to. A cursor from another area or older than 14 days gets a snapshot.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 60
          minimum: 1
        required: true
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
        description: The cursor of the previous response. Omit it for a snapshot.
      tags:
      - sync
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /truck-schedules:
    get:
      operationId: listTruckSchedules
      description: Return the published trucks among `ids` and the next appearances
        of each, anywhere.
      parameters:
      - in: query
        name: ids
        schema:
          type: string
          maxLength: 100
        description: Up to 100 comma-separated ids.
        required: true
      tags:
      - truck-schedules
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TruckSchedules'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks:
    get:
      operationId: listTrucks
      description: List the published trucks by name.
      parameters:
      - in: query
        name: categories
        schema:
          type: string
          maxLength: 12
        description: Comma-separated categories, combined with OR.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Words to find in names, categories and dishes, ignoring case
          and accents.
      tags:
      - trucks
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TruckPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createTruck
      description: |-
        Create a truck and grant the operator role. The owner's repeat updates that truck.

        Errors: `id_taken`, `image_not_found`, and `terms_not_accepted` when `status` is published.
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TruckCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Truck'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}:
    get:
      operationId: getTruck
      description: Return a published truck with its next 100 appearances and newest
        10 posts.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TruckProfile'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateTruck
      description: |-
        Replace an owned truck's profile. Omitted optional fields are cleared.

        Errors: `image_not_found`, and `terms_not_accepted` or `removed_by_staff` when `status` is
        published.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TruckUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Truck'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteTruck
      description: Delete an owned truck with its future appearances, menu, news and
        participations.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/calendar:
    get:
      operationId: listCalendarEntries
      description: List a truck's appearances by start, including cancelled ones.
        Owners only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/menu-order:
    put:
      operationId: reorderMenu
      description: Sort an owned truck's menu. Unknown ids are ignored, and unlisted
        dishes go last.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MenuOrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Truck'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/menu/{item_id}:
    put:
      operationId: saveMenuItem
      description: |-
        Replace a dish of an owned truck, or append it under a client-generated id.

        Errors: `menu_full` beyond 60 dishes, `id_taken`.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MenuItemWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Truck'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteMenuItem
      description: Remove a dish from an owned truck's menu, if it is there.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Truck'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/news:
    get:
      operationId: listOwnedTruckNews
      description: List an owned truck's posts, newest first, whatever the truck's
        status.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsPostPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations:
    get:
      operationId: listTruckParticipations
      description: List a truck's participations in events that have not ended, by
        date. Owners only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TruckParticipationPage'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations/{event_id}/accept:
    post:
      operationId: acceptInvitation
      description: |-
        Accept an invitation, which creates an appearance per date. Owners only.

        For an accepted participation this changes the days: appearances on the other days are
        cancelled.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DaySelectionRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations/{event_id}/availability:
    get:
      operationId: getEventAvailability
      description: Return the event's remaining days with the truck's conflicts on
        each. Owners only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventAvailability'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations/{event_id}/decline:
    post:
      operationId: declineInvitation
      description: Decline an invitation. Owners only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations/{event_id}/request:
    post:
      operationId: requestParticipation
      description: Ask to join an event. The schedule changes when the organiser accepts.
        Owners only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DaySelectionRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/participations/{event_id}/withdraw:
    post:
      operationId: withdrawTruck
      description: Take back a request, or leave an event and cancel the appearances
        there. Owners only.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/recent-locations:
    get:
      operationId: listRecentLocations
      description: List up to 8 of a truck's locations, the last used first. Owners
        only.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RecentLocation'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trucks/{truck_id}/schedule-summary:
    get:
      operationId: getScheduleSummary
      description: Return what the dashboard shows of a truck's schedule. Owners only.
      parameters:
      - in: path
        name: truck_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trucks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleSummary'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
          description: Valid for 15 minutes.
      required:
      - accessToken
    AccountExport:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        profile:
          $ref: '#/components/schemas/Profile'
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/ExportedFavourite'
        passkeys:
          type: array
          items:
            $ref: '#/components/schemas/Passkey'
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/ExportedSession'
        pushTokens:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPushToken'
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/ExportedAlert'
        trucks:
          type: array
          items:
            $ref: '#/components/schemas/ExportedListing'
        events:
          type: array
          items:
            $ref: '#/components/schemas/ExportedListing'
      required:
      - alerts
      - createdAt
      - events
      - favourites
      - passkeys
      - profile
      - pushTokens
      - sessions
      - trucks
    Alert:
      type: object
      properties:
        appearanceId:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        truckName:
          type: string
        eventId:
          type: string
          format: uuid
          nullable: true
        eventName:
          type: string
          nullable: true
        locationName:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        timezone:
          type: string
        sendAt:
          type: string
          format: date-time
      required:
      - appearanceId
      - end
      - eventId
      - eventName
      - locationName
      - sendAt
      - start
      - timezone
      - truckId
      - truckName
    AlertPoint:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    AlertPointRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    AlertScheduleRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusKm:
          type: number
          format: double
          maximum: 50
          minimum: 1
        timezone:
          type: string
          minLength: 1
        alertsFavouritesOnly:
          type: boolean
        quietFrom:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        quietTo:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        favouriteTruckIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        hiddenTruckIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        presentedAlerts:
          type: array
          items:
            $ref: '#/components/schemas/PastAlertRequest'
          maxItems: 100
      required:
      - alertsFavouritesOnly
      - favouriteTruckIds
      - hiddenTruckIds
      - lat
      - lng
      - presentedAlerts
      - quietFrom
      - quietTo
      - radiusKm
      - timezone
    Allergen:
      enum:
      - gluten
      - crustaceans
      - eggs
      - fish
      - peanuts
      - soy
      - milk
      - nuts
      - celery
      - mustard
      - sesame
      - sulphites
      - lupin
      - molluscs
      type: string
    Appearance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        timezone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        placeLabel:
          type: string
          nullable: true
        eventId:
          type: string
          format: uuid
          nullable: true
        seriesId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/AppearanceStatus'
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        checkedInAt:
          type: string
          format: date-time
          nullable: true
        delayMinutes:
          type: integer
          nullable: true
        soldOutAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - cancelledAt
      - checkedInAt
      - delayMinutes
      - end
      - eventId
      - id
      - lat
      - lng
      - note
      - placeLabel
      - seriesId
      - soldOutAt
      - start
      - status
      - timezone
      - truckId
      - updatedAt
    AppearanceCreateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        truckId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
          description: At most 365 days ahead.
        end:
          type: string
          format: date-time
          description: After start, by at most 18 hours of elapsed time.
        address:
          type: string
          minLength: 1
          maxLength: 200
        placeLabel:
          type: string
          nullable: true
          maxLength: 120
        note:
          type: string
          nullable: true
          maxLength: 200
        eventId:
          type: string
          format: uuid
          nullable: true
          description: Requires an accepted participation.
        id:
          type: string
          format: uuid
      required:
      - address
      - end
      - id
      - lat
      - lng
      - start
      - truckId
    AppearanceStatus:
      enum:
      - scheduled
      - cancelled
      type: string
    AppearanceUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        truckId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
          description: At most 365 days ahead.
        end:
          type: string
          format: date-time
          description: After start, by at most 18 hours of elapsed time.
        address:
          type: string
          minLength: 1
          maxLength: 200
        placeLabel:
          type: string
          nullable: true
          maxLength: 120
        note:
          type: string
          nullable: true
          maxLength: 200
        eventId:
          type: string
          format: uuid
          nullable: true
          description: Requires an accepted participation.
        scope:
          allOf:
          - $ref: '#/components/schemas/Scope'
          default: this
          description: '`following` includes the later weeks of the appearance''s
            series.'
        skipDates:
          type: array
          items:
            type: string
            format: date
          description: Local dates to leave out, from details.conflictingDates of
            a refusal.
          maxItems: 60
      required:
      - address
      - end
      - lat
      - lng
      - start
      - truckId
    CalendarEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        timezone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        placeLabel:
          type: string
          nullable: true
        eventId:
          type: string
          format: uuid
          nullable: true
        seriesId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/AppearanceStatus'
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        checkedInAt:
          type: string
          format: date-time
          nullable: true
        delayMinutes:
          type: integer
          nullable: true
        soldOutAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        cancellationId:
          type: string
          format: uuid
          nullable: true
      required:
      - address
      - cancellationId
      - cancelledAt
      - checkedInAt
      - delayMinutes
      - end
      - eventId
      - id
      - lat
      - lng
      - note
      - placeLabel
      - seriesId
      - soldOutAt
      - start
      - status
      - timezone
      - truckId
      - updatedAt
    CalendarPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/CalendarEntry'
      required:
      - nextCursor
      - results
    Cancellation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        appearanceCount:
          type: integer
      required:
      - appearanceCount
      - id
    CancellationCreateRequest:
      type: object
      properties:
        scope:
          allOf:
          - $ref: '#/components/schemas/Scope'
          default: this
          description: '`following` includes the later weeks of the appearance''s
            series.'
        id:
          type: string
          format: uuid
        appearanceId:
          type: string
          format: uuid
      required:
      - appearanceId
      - id
    Category:
      enum:
      - burger
      - sandwich
      - regional
      - salad
      - sweets
      - coffee
      - vegan
      - asian
      - pizza
      - bbq
      - drinks
      - other
      type: string
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          description: Trimmed and compared without case.
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Spaces are ignored.
          pattern: ^\s*([0-9]\s*){6}$
      required:
      - code
      - email
    Configuration:
      type: object
      properties:
        privacyPolicyUrl:
          type: string
          format: uri
          nullable: true
        termsUrl:
          type: string
          format: uri
          nullable: true
        imprintUrl:
          type: string
          format: uri
          nullable: true
        contactEmail:
          type: string
          format: email
          nullable: true
        passkeysEnabled:
          type: boolean
      required:
      - contactEmail
      - imprintUrl
      - passkeysEnabled
      - privacyPolicyUrl
      - termsUrl
    Currency:
      enum:
      - EUR
      - ALL
      - BAM
      - BYN
      - CHF
      - CZK
      - DKK
      - GBP
      - HUF
      - ISK
      - MDL
      - MKD
      - NOK
      - PLN
      - RON
      - RSD
      - RUB
      - SEK
      - TRY
      - UAH
      type: string
    DayAvailability:
      type: object
      properties:
        date:
          type: string
          format: date
        isBooked:
          type: boolean
          readOnly: true
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
      required:
      - conflicts
      - date
      - isBooked
    DaySchedule:
      type: object
      properties:
        appearances:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
        trucks:
          type: array
          items:
            $ref: '#/components/schemas/Truck'
          description: With empty menus.
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
      required:
      - appearances
      - events
      - trucks
    DaySelectionRequest:
      type: object
      properties:
        dates:
          type: array
          items:
            type: string
            format: date
          description: Defaults to every day that has not ended.
          maxItems: 60
          minItems: 1
        replacedAppearanceIds:
          type: array
          items:
            type: string
            format: uuid
          description: The truck's appearances to cancel where they overlap one of
            dates.
          maxItems: 500
    DietaryTag:
      enum:
      - vegetarian
      - vegan
      - glutenFree
      - halal
      type: string
    ErrorDetails:
      type: object
      properties:
        conflictingDates:
          type: array
          items:
            type: string
            format: date
        remainingAttempts:
          type: integer
        retryAfterSeconds:
          type: integer
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
          description: Stable; clients translate it.
        message:
          type: string
          description: For developers.
        details:
          $ref: '#/components/schemas/ErrorDetails'
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fields
      - message
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        timezone:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        endsAt:
          type: string
          format: date-time
          description: The midnight after endDate, or that day's closing time when
            it is later.
        imageUrl:
          type: string
          format: uri
          nullable: true
        status:
          $ref: '#/components/schemas/EventStatus'
        updatedAt:
          type: string
          format: date-time
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHours'
      required:
      - address
      - description
      - endDate
      - endsAt
      - id
      - imageUrl
      - lat
      - lng
      - name
      - openingHours
      - startDate
      - status
      - timezone
      - updatedAt
    EventAvailability:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/Event'
        state:
          allOf:
          - $ref: '#/components/schemas/ParticipationState'
          nullable: true
        requestedDates:
          type: array
          items:
            type: string
            format: date
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayAvailability'
          description: The days that have not ended.
      required:
      - days
      - event
      - requestedDates
      - state
    EventCreateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 2
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 2000
        address:
          type: string
          minLength: 1
          maxLength: 200
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHoursInputRequest'
          description: In the timezone of lat and lng. The event is closed on dates
            without an entry.
          maxItems: 60
          minItems: 1
        imageUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        id:
          type: string
          format: uuid
        status:
          allOf:
          - $ref: '#/components/schemas/InitialEventStatus'
          default: draft
      required:
      - address
      - endDate
      - id
      - lat
      - lng
      - name
      - openingHours
      - startDate
    EventDetail:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/Event'
        lineup:
          type: array
          items:
            $ref: '#/components/schemas/LineupEntry'
          description: At most 200 accepted trucks, by name.
      required:
      - event
      - lineup
    EventPreview:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/Event'
        truckCount:
          type: integer
        trucks:
          type: array
          items:
            $ref: '#/components/schemas/TruckSummary'
          readOnly: true
          description: The first 4, by name.
      required:
      - event
      - truckCount
      - trucks
    EventPreviewPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventPreview'
      required:
      - nextCursor
      - results
    EventRoster:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/Event'
        moderatedAt:
          type: string
          format: date-time
          nullable: true
        roster:
          type: array
          items:
            $ref: '#/components/schemas/RosterEntry'
          description: Trucks in every state, by name.
      required:
      - event
      - moderatedAt
      - roster
    EventStatus:
      enum:
      - draft
      - published
      - cancelled
      type: string
    EventUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 2
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 2000
        address:
          type: string
          minLength: 1
          maxLength: 200
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHoursInputRequest'
          description: In the timezone of lat and lng. The event is closed on dates
            without an entry.
          maxItems: 60
          minItems: 1
        imageUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
      required:
      - address
      - endDate
      - lat
      - lng
      - name
      - openingHours
      - startDate
    ExportedAlert:
      type: object
      properties:
        appearanceId:
          type: string
          format: uuid
          nullable: true
        sentAt:
          type: string
          format: date-time
      required:
      - appearanceId
      - sentAt
    ExportedFavourite:
      type: object
      properties:
        truckId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        truckName:
          type: string
          nullable: true
          description: Null while the truck is not published.
      required:
      - createdAt
      - truckId
      - truckName
    ExportedListing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        status:
          type: string
      required:
      - description
      - id
      - name
      - status
    ExportedPushToken:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
    ExportedSession:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
    Favourite:
      type: object
      properties:
        truckId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - truckId
    FavouritePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
      required:
      - nextCursor
      - results
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: The path of the input, such as openingHours.0.date. Empty for
            the whole body.
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    GeocodeResult:
      type: object
      properties:
        name:
          type: string
          description: 'The whole label: "Graz" or "Hauptplatz 1, Graz".'
        region:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        countryCode:
          type: string
        placeId:
          type: string
        matchType:
          $ref: '#/components/schemas/MatchType'
      required:
      - countryCode
      - lat
      - lng
      - matchType
      - name
      - placeId
      - region
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HolidayCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
      required:
      - endDate
      - id
      - startDate
      - truckId
    HomeTown:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          maxLength: 200
        countryCode:
          type: string
          maxLength: 2
        placeId:
          type: string
          maxLength: 64
      required:
      - countryCode
      - lat
      - lng
      - name
      - placeId
    HomeTownRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 200
        countryCode:
          type: string
          minLength: 1
          maxLength: 2
        placeId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - countryCode
      - lat
      - lng
      - name
      - placeId
    ImageKind:
      enum:
      - logo
      - photo
      type: string
    ImageUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          allOf:
          - $ref: '#/components/schemas/ImageKind'
          description: A logo is reduced to 512 pixels on its longer side, a photo
            to 1600.
        file:
          type: string
          format: binary
          description: JPEG, PNG or WebP; at most 10 MB and 50 megapixels.
      required:
      - file
      - id
      - kind
    InitialEventStatus:
      enum:
      - draft
      - published
      type: string
    InvitationsRequest:
      type: object
      properties:
        truckIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - truckIds
    Language:
      enum:
      - en
      - de
      type: string
    LineupEntry:
      type: object
      properties:
        truck:
          $ref: '#/components/schemas/Truck'
        dates:
          type: array
          items:
            type: string
            format: date
      required:
      - dates
      - truck
    MatchType:
      enum:
      - address
      - street
      - town
      type: string
    MenuItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        priceMinor:
          type: integer
          description: In minor units of the truck's currency.
        dietaryTags:
          type: array
          items:
            $ref: '#/components/schemas/DietaryTag'
        allergens:
          type: array
          items:
            $ref: '#/components/schemas/Allergen'
        isSoldOut:
          type: boolean
      required:
      - allergens
      - description
      - dietaryTags
      - id
      - isSoldOut
      - name
      - priceMinor
    MenuItemWriteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 200
        priceMinor:
          type: integer
          maximum: 10000000
          minimum: 0
          description: 'In minor units of the truck''s currency: hundredths, or whole
            krónur for ISK.'
        dietaryTags:
          type: array
          items:
            $ref: '#/components/schemas/DietaryTag'
        allergens:
          type: array
          items:
            $ref: '#/components/schemas/Allergen'
        isSoldOut:
          type: boolean
      required:
      - name
      - priceMinor
    MenuOrderRequest:
      type: object
      properties:
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
      required:
      - itemIds
    NearestPlaceResult:
      type: object
      properties:
        result:
          allOf:
          - $ref: '#/components/schemas/GeocodeResult'
          nullable: true
      required:
      - result
    NewsFeedItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        body:
          type: string
        imageUrl:
          type: string
          format: uri
          nullable: true
        publishedAt:
          type: string
          format: date-time
        truck:
          $ref: '#/components/schemas/TruckSummary'
      required:
      - body
      - id
      - imageUrl
      - publishedAt
      - truck
      - truckId
    NewsFeedPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewsFeedItem'
      required:
      - nextCursor
      - results
    NewsPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        body:
          type: string
        imageUrl:
          type: string
          format: uri
          nullable: true
        publishedAt:
          type: string
          format: date-time
      required:
      - body
      - id
      - imageUrl
      - publishedAt
      - truckId
    NewsPostCreateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
        imageUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        id:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
      required:
      - body
      - id
      - truckId
    NewsPostPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewsPost'
      required:
      - nextCursor
      - results
    NewsPostUpdateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
        imageUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
      required:
      - body
    OpeningHours:
      type: object
      properties:
        date:
          type: string
          format: date
        opensAt:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closesAt:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: On the next day when it is not after opensAt.
      required:
      - closesAt
      - date
      - opensAt
    OpeningHoursInputRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        opensAt:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closesAt:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: On the next day when it is not after opensAt.
      required:
      - closesAt
      - date
      - opensAt
    OrganisedEvent:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/Event'
        counts:
          $ref: '#/components/schemas/ParticipationCounts'
      required:
      - counts
      - event
    OrganisedEventPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisedEvent'
      required:
      - nextCursor
      - results
    OwnedTruck:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        slug:
          type: string
        description:
          type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        logoUrl:
          type: string
          format: uri
          nullable: true
        coverUrl:
          type: string
          format: uri
          nullable: true
        priceLevel:
          type: integer
          maximum: 3
          minimum: 1
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        paymentNote:
          type: string
          nullable: true
        website:
          type: string
          nullable: true
        socials:
          type: array
          items:
            type: string
        status:
          $ref: '#/components/schemas/TruckStatus'
        updatedAt:
          type: string
          format: date-time
        menu:
          type: array
          items:
            $ref: '#/components/schemas/MenuItem'
        followerCount:
          type: integer
          description: Signed-in users who follow the truck.
        upcomingAppearanceCount:
          type: integer
          description: Appearances that have not ended and are not cancelled.
        isRemovedByStaff:
          type: boolean
          readOnly: true
      required:
      - categories
      - coverUrl
      - currency
      - description
      - followerCount
      - id
      - isRemovedByStaff
      - logoUrl
      - menu
      - name
      - paymentNote
      - priceLevel
      - slug
      - socials
      - status
      - upcomingAppearanceCount
      - updatedAt
      - website
    OwnedTruckPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnedTruck'
      required:
      - nextCursor
      - results
    Participation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        truckId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ParticipationState'
      required:
      - eventId
      - id
      - state
      - truckId
    ParticipationCounts:
      type: object
      properties:
        invited:
          type: integer
        requested:
          type: integer
        accepted:
          type: integer
        declined:
          type: integer
      required:
      - accepted
      - declined
      - invited
      - requested
    ParticipationSide:
      enum:
      - organiser
      - operator
      type: string
    ParticipationState:
      enum:
      - invited
      - requested
      - accepted
      - declined
      type: string
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
    PasskeyCeremony:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
          description: Valid once, for 5 minutes.
        options:
          type: object
          additionalProperties: {}
          description: In WebAuthn's JSON encoding.
      required:
      - challengeId
      - options
    PasskeyCredentialRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
          description: In WebAuthn's JSON encoding.
      required:
      - challengeId
      - credential
    PastAlertRequest:
      type: object
      properties:
        appearanceId:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
          nullable: true
        sentAt:
          type: string
          format: date-time
      required:
      - appearanceId
      - eventId
      - sentAt
    PatchedLiveStatusRequest:
      type: object
      properties:
        isCheckedIn:
          type: boolean
        delayMinutes:
          type: integer
          maximum: 1080
          minimum: 0
          description: From start to the expected arrival; 0 removes the delay.
        isSoldOut:
          type: boolean
        isEnded:
          type: boolean
          description: True sets end to now; false restores the planned end.
    PatchedProfileChangesRequest:
      type: object
      properties:
        homeTown:
          allOf:
          - $ref: '#/components/schemas/HomeTownRequest'
          nullable: true
        radiusKm:
          type: integer
          maximum: 50
          minimum: 1
        alertsOn:
          type: boolean
        alertsFavouritesOnly:
          type: boolean
        quietFrom:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        quietTo:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        alertPoint:
          allOf:
          - $ref: '#/components/schemas/AlertPointRequest'
          nullable: true
          description: Stored only while alertsOn is true, rounded to 0.001°.
        timezone:
          type: string
          minLength: 1
          description: An IANA name.
        language:
          $ref: '#/components/schemas/Language'
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    Profile:
      type: object
      properties:
        homeTown:
          allOf:
          - $ref: '#/components/schemas/HomeTown'
          nullable: true
        radiusKm:
          type: integer
          maximum: 50
          minimum: 1
        alertsOn:
          type: boolean
        alertsFavouritesOnly:
          type: boolean
        quietFrom:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        quietTo:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        alertPoint:
          allOf:
          - $ref: '#/components/schemas/AlertPoint'
          nullable: true
          description: Stored only while alertsOn is true, rounded to 0.001°.
        timezone:
          type: string
          description: An IANA name.
        language:
          $ref: '#/components/schemas/Language'
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        termsAcceptedAt:
          type: string
          format: date-time
          nullable: true
        hasSavedSettings:
          type: boolean
          description: False while the settings are the defaults of a new account.
      required:
      - alertPoint
      - alertsFavouritesOnly
      - alertsOn
      - email
      - hasSavedSettings
      - homeTown
      - id
      - language
      - quietFrom
      - quietTo
      - radiusKm
      - roles
      - termsAcceptedAt
      - timezone
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 32
          description: 'Unguessable: a socket that presents it receives the user''s
            alerts.'
          maxLength: 255
      required:
      - token
    RecentLocation:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
        placeLabel:
          type: string
          nullable: true
        timezone:
          type: string
      required:
      - address
      - lat
      - lng
      - placeLabel
      - timezone
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RemovedIds:
      type: object
      properties:
        trucks:
          type: array
          items:
            type: string
            format: uuid
        appearances:
          type: array
          items:
            type: string
            format: uuid
        events:
          type: array
          items:
            type: string
            format: uuid
        participations:
          type: array
          items:
            type: string
            format: uuid
        news:
          type: array
          items:
            type: string
            format: uuid
      required:
      - appearances
      - events
      - news
      - participations
      - trucks
    ReportReason:
      enum:
      - incorrect
      - spam
      - offensive
      - illegal
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client; a repeat stores nothing new.
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          default: ''
          maxLength: 1000
      required:
      - id
      - reason
      - targetId
      - targetType
    ReportTargetType:
      enum:
      - truck
      - news
      - event
      type: string
    Role:
      enum:
      - eater
      - operator
      - organiser
      type: string
    RosterEntry:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/ParticipationState'
        declinedBy:
          allOf:
          - $ref: '#/components/schemas/ParticipationSide'
          nullable: true
        dates:
          type: array
          items:
            type: string
            format: date
          description: The days that the truck attends or asks for.
        truck:
          $ref: '#/components/schemas/TruckSummary'
      required:
      - dates
      - declinedBy
      - state
      - truck
    ScheduleSummary:
      type: object
      properties:
        nextAppearance:
          allOf:
          - $ref: '#/components/schemas/Appearance'
          nullable: true
          description: The current scheduled appearance, else the next one.
        endingSeries:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
          description: The last appearance of each series that ends within two weeks.
      required:
      - endingSeries
      - nextAppearance
    Scope:
      enum:
      - this
      - following
      type: string
    SeriesCreateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        truckId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
          description: At most 365 days ahead.
        end:
          type: string
          format: date-time
          description: After start, by at most 18 hours of elapsed time.
        address:
          type: string
          minLength: 1
          maxLength: 200
        placeLabel:
          type: string
          nullable: true
          maxLength: 120
        note:
          type: string
          nullable: true
          maxLength: 200
        eventId:
          type: string
          format: uuid
          nullable: true
          description: Requires an accepted participation.
        id:
          type: string
          format: uuid
        skipDates:
          type: array
          items:
            type: string
            format: date
          description: Local dates to leave out, from details.conflictingDates of
            a refusal.
          maxItems: 60
        weekCount:
          type: integer
          maximum: 12
          minimum: 2
          description: Includes the first week.
      required:
      - address
      - end
      - id
      - lat
      - lng
      - start
      - truckId
      - weekCount
    SeriesWriteResult:
      type: object
      properties:
        appearances:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
      required:
      - appearances
    SessionTokens:
      type: object
      properties:
        accessToken:
          type: string
          description: Valid for 15 minutes.
        refreshToken:
          type: string
          description: Valid for 180 days, or until sign-out.
      required:
      - accessToken
      - refreshToken
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          description: Trimmed and compared without case.
          maxLength: 254
      required:
      - email
    SignOutRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 255
      required:
      - refreshToken
    SkipDatesRequest:
      type: object
      properties:
        skipDates:
          type: array
          items:
            type: string
            format: date
          description: Local dates to leave out, from details.conflictingDates of
            a refusal.
          maxItems: 60
    SyncResponse:
      type: object
      properties:
        cursor:
          type: string
          description: Opaque. Send it as `since` in the next request.
        isFullSnapshot:
          type: boolean
          description: When true, the records replace the cache; else they are merged
            into it.
        trucks:
          type: array
          items:
            $ref: '#/components/schemas/Truck'
        appearances:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        participations:
          type: array
          items:
            $ref: '#/components/schemas/Participation'
        news:
          type: array
          items:
            $ref: '#/components/schemas/NewsPost'
        removedIds:
          $ref: '#/components/schemas/RemovedIds'
      required:
      - appearances
      - cursor
      - events
      - isFullSnapshot
      - news
      - participations
      - removedIds
      - trucks
    Timezone:
      type: object
      properties:
        timezone:
          type: string
          description: An IANA name, such as Europe/Vienna.
      required:
      - timezone
    Truck:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        slug:
          type: string
        description:
          type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        logoUrl:
          type: string
          format: uri
          nullable: true
        coverUrl:
          type: string
          format: uri
          nullable: true
        priceLevel:
          type: integer
          maximum: 3
          minimum: 1
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        paymentNote:
          type: string
          nullable: true
        website:
          type: string
          nullable: true
        socials:
          type: array
          items:
            type: string
        status:
          $ref: '#/components/schemas/TruckStatus'
        updatedAt:
          type: string
          format: date-time
        menu:
          type: array
          items:
            $ref: '#/components/schemas/MenuItem'
      required:
      - categories
      - coverUrl
      - currency
      - description
      - id
      - logoUrl
      - menu
      - name
      - paymentNote
      - priceLevel
      - slug
      - socials
      - status
      - updatedAt
      - website
    TruckCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          description: The first one selects the artwork of a truck without images.
          minItems: 1
        status:
          $ref: '#/components/schemas/TruckStatus'
        description:
          type: string
          maxLength: 2000
        logoUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        coverUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        priceLevel:
          type: integer
          maximum: 3
          minimum: 1
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: EUR for a new truck; unchanged when omitted. Menu prices keep
            their numbers.
        paymentNote:
          type: string
          nullable: true
          maxLength: 200
        website:
          nullable: true
          oneOf:
          - type: string
            maxLength: 200
            format: uri
          - type: string
            maxLength: 0
        socials:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 5
        id:
          type: string
          format: uuid
      required:
      - categories
      - id
      - name
      - status
    TruckPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Truck'
      required:
      - nextCursor
      - results
    TruckParticipation:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/ParticipationState'
        declinedBy:
          allOf:
          - $ref: '#/components/schemas/ParticipationSide'
          nullable: true
        dates:
          type: array
          items:
            type: string
            format: date
          description: The days that the truck attends or asks for.
        event:
          $ref: '#/components/schemas/Event'
      required:
      - dates
      - declinedBy
      - event
      - state
    TruckParticipationPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/TruckParticipation'
        invitationCount:
          type: integer
          description: Unanswered, on all pages.
      required:
      - invitationCount
      - nextCursor
      - results
    TruckProfile:
      type: object
      properties:
        truck:
          $ref: '#/components/schemas/Truck'
        appearances:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
        news:
          type: array
          items:
            $ref: '#/components/schemas/NewsPost'
      required:
      - appearances
      - news
      - truck
    TruckSchedules:
      type: object
      properties:
        trucks:
          type: array
          items:
            $ref: '#/components/schemas/Truck'
        appearances:
          type: array
          items:
            $ref: '#/components/schemas/Appearance'
      required:
      - appearances
      - trucks
    TruckStatus:
      enum:
      - draft
      - published
      - hidden
      type: string
    TruckSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        logoUrl:
          type: string
          format: uri
          nullable: true
      required:
      - categories
      - id
      - logoUrl
      - name
    TruckUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          description: The first one selects the artwork of a truck without images.
          minItems: 1
        status:
          $ref: '#/components/schemas/TruckStatus'
        description:
          type: string
          maxLength: 2000
        logoUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        coverUrl:
          type: string
          nullable: true
          description: The record's current image, or a URL from POST /images. Null
            removes it.
          maxLength: 500
        priceLevel:
          type: integer
          maximum: 3
          minimum: 1
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: EUR for a new truck; unchanged when omitted. Menu prices keep
            their numbers.
        paymentNote:
          type: string
          nullable: true
          maxLength: 200
        website:
          nullable: true
          oneOf:
          - type: string
            maxLength: 200
            format: uri
          - type: string
            maxLength: 0
        socials:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 5
      required:
      - categories
      - name
      - status
    UploadedImage:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
