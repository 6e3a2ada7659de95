openapi: 3.1.0
info:
  title: Pedalume API
  version: 1.0.0
  description: |
    The member API serves the phone app, and the studio API (`/studio/*`) a studio's in-class platform.

    Strings in a JSON body are trimmed before validation, passwords excepted. Lengths count Unicode code points.
    A JSON body is at most 100 kB, or 2 MB on the studio API. Every response has an `X-Server-Time` header with the
    server's clock as an ISO 8601 timestamp.

    **WebSocket `/live?classId=`** is open to a member who is checked in to that class. The token travels as a
    subprotocol: `new WebSocket(url, ['bearer', token])`. The server sends `ServerMessage` and accepts
    `ClientMessage`. A client skips message types that it does not know. The server closes with 4401 when the token is
    invalid or its session ends, 4404 when the member is not checked in to the class, 1008 or 1009 for a malformed,
    too frequent or oversized message, and 1012 when the client should reconnect.
servers: [url: /]
security: [memberToken: []]

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Operations]
      summary: Report readiness
      description: >-
        Answers 503 while the database is unreachable.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/register:
    post:
      operationId: register
      tags: [Accounts]
      summary: Create an account and sign in
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: login
      tags: [Accounts]
      summary: Sign in
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logout
      tags: [Accounts]
      summary: End this session, its device token and its sockets
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /auth/forgot:
    post:
      operationId: requestPasswordReset
      tags: [Accounts]
      summary: Send a reset link
      description: >-
        Answers alike for unknown addresses. The link works once, for 1 hour.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ForgotPasswordRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /auth/reset:
    get:
      operationId: getPasswordResetPage
      # Mail providers append tracking parameters to links.
      x-eov-allow-unknown-query-parameters: true
      tags: [Accounts]
      summary: Show the page that the reset link opens
      security: []
      parameters:
        - { name: token, in: query, allowEmptyValue: true, allowReserved: true, schema: { type: string } }
      responses:
        '200':
          description: The form
          content: { text/html: { schema: { type: string } } }
        '400':
          description: The link is used or expired
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: resetPassword
      tags: [Accounts]
      summary: Set a new password and end all sessions
      security: []
      requestBody:
        required: true
        content:
          {
            application/x-www-form-urlencoded: { schema: { $ref: '#/components/schemas/PasswordResetForm' } },
          }
      responses:
        '200':
          description: The confirmation
          content: { text/html: { schema: { type: string } } }
        '400':
          description: The form with its error
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getMember
      tags: [Accounts]
      summary: Get the member
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMember
      tags: [Accounts]
      summary: Change the given fields
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateMemberRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/password:
    put:
      operationId: changePassword
      tags: [Accounts]
      summary: Change the password and end the other sessions
      description: >-
        A wrong currentPassword is 400, since 401 signs the member out.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/photo:
    put:
      operationId: setPhoto
      tags: [Accounts]
      summary: Set the photo
      description: >-
        At most 5 MB and 25 megapixels. The server resizes it and strips its metadata.
      requestBody:
        required: true
        content: { image/jpeg: { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      tags: [Accounts]
      summary: Remove the photo
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getPhoto
      tags: [Accounts]
      summary: Get a photo by its random key
      description: >-
        The key is replaced when the photo or its visibility changes.
      security: []
      responses:
        '200':
          description: OK
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /me/privacy:
    get:
      operationId: getPrivacy
      tags: [Accounts]
      summary: Get the privacy settings
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PrivacySettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePrivacy
      tags: [Accounts]
      summary: Change the given toggles
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdatePrivacyRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PrivacySettings' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/deletion:
    post:
      operationId: requestDeletion
      tags: [Accounts]
      summary: Request erasure
      description: >-
        A member without a home studio is erased at once.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawDeletion
      tags: [Accounts]
      summary: Withdraw the erasure request
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportMemberData
      tags: [Accounts]
      summary: Get everything stored about the member
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { type: object } } }
        default: { $ref: '#/components/responses/Error' }

  /studios:
    get:
      operationId: listStudios
      tags: [Studios]
      summary: List studios by name
      description: >-
        At most 500.
      parameters:
        - {
            name: q,
            in: query,
            allowEmptyValue: true,
            allowReserved: true,
            description: Part of the name or city,
            schema: { type: string, maxLength: 100 },
          }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioList' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/studio:
    get:
      operationId: getStudioCommunity
      tags: [Studios]
      summary: Get the home studio's instructors and this month's leaderboard
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioCommunity' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: joinStudio
      tags: [Studios]
      summary: Set the home studio by its join code
      description: >-
        An unknown code is 404. A change of studio cancels upcoming bookings at the old one.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinStudioRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }

  /classes:
    get:
      operationId: listClasses
      tags: [Booking]
      summary: List the home studio's classes by start time
      description: >-
        Classes with from <= startAt < to. The range is at most 31 days.
      parameters:
        - {
            name: studioId,
            in: query,
            description: Defaults to the home studio; any other is 404,
            schema: { $ref: '#/components/schemas/Uuid' },
          }
        - {
            name: from,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/Timestamp' },
          }
        - {
            name: to,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/Timestamp' },
          }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassSessionList' } } }
        default: { $ref: '#/components/responses/Error' }

  /classes/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getClass
      tags: [Booking]
      summary: Get a class with its bike map and waitlist odds
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassDetail' } } }
        default: { $ref: '#/components/responses/Error' }

  /bookings:
    post:
      operationId: bookClass
      tags: [Booking]
      summary: Book a class, or join its waitlist when it is full
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookClassRequest' } } }
      responses:
        '201':
          description: A new booking
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        '200':
          description: The existing booking
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: cancelBooking
      tags: [Booking]
      summary: Cancel a booking or leave the waitlist
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/checkin:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: checkIn
      tags: [Booking]
      summary: Check in, between checkInOpensAt and checkInClosesAt
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/bike:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: pickBike
      tags: [Booking]
      summary: Pick or change the bike until the class starts
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PickBikeRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/waitlist:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: setWaitlistDeadline
      tags: [Booking]
      summary: Set or clear the time at which the member leaves the waitlist
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WaitlistDeadlineRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/bookings:
    get:
      operationId: listUpcomingBookings
      tags: [Booking]
      summary: List upcoming and running bookings by start time
      description: >-
        Booked, waitlisted and checked-in bookings whose class is live or has not reached its planned end.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UpcomingBookingList' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      summary: List the inbox, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [Notifications]
      summary: Mark inbox entries as read
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MarkNotificationsReadRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/device:
    put:
      operationId: registerDevice
      tags: [Notifications]
      summary: Set this session's native push token
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterDeviceRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterDevice
      tags: [Notifications]
      summary: Remove this session's push token
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /classes/{id}/progress:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getRideProgress
      tags: [Live]
      summary: Get what Live needs to open or resume a ride
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/RideProgress' } } }
        default: { $ref: '#/components/responses/Error' }

  /classes/{id}/samples:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: uploadStrapSamples
      tags: [Live]
      summary: Upload queued heart-rate samples
      description: >-
        Accepted until 7 days after the class. A client drops a batch that is refused with 400, 404 or 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StrapSampleBatch' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /classes/{id}/leaderboard:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getFinalLeaderboard
      tags: [History]
      summary: Get the final leaderboard of a class that the member rode
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/results:
    get:
      operationId: listResults
      tags: [History]
      summary: List results, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionResultPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/results/csv:
    get:
      operationId: exportResultsCsv
      tags: [History]
      summary: Get all results as CSV
      responses:
        '200':
          description: OK
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }

  /me/history:
    get:
      operationId: getHistorySummary
      tags: [History]
      summary: Get totals, weekly trends, activity and personal bests
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/HistorySummary' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/milestones:
    get:
      operationId: listMilestones
      tags: [History]
      summary: List achieved milestones, newest first, and those ahead
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MilestoneList' } } }
        default: { $ref: '#/components/responses/Error' }

  /results/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getResult
      tags: [History]
      summary: Get a result with its series
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionResultDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateResult
      tags: [History]
      summary: Exclude a ride from personal bests, or include it again
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateResultRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionResultDetail' } } }
        default: { $ref: '#/components/responses/Error' }

  /results/{id}/fit:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: exportResultFit
      tags: [History]
      summary: Get a ride as a FIT activity
      responses:
        '200':
          description: OK
          content: { application/vnd.ant.fit: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/instructors/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: putInstructor
      tags: [Studio API]
      summary: Create or replace an instructor
      security: [studioApiKey: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PutInstructorRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Instructor' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: putClass
      tags: [Studio API]
      summary: Create or replace a class
      security: [studioApiKey: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PutClassRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioClassSession' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}/state:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: setClassState
      tags: [Studio API]
      summary: Start, finish or cancel a class
      description: >-
        State only advances. Repeating an earlier state changes nothing.
      security: [studioApiKey: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClassStateRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioClassSession' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}/bookings:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: listClassBookings
      tags: [Studio API]
      summary: List a class's bookings with the members' names
      security: [studioApiKey: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioBookingList' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/bookings/{id}/checkin:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: checkInAtStudio
      tags: [Studio API]
      summary: Check a member in, until 24 hours after the class
      security: [studioApiKey: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudioBooking' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}/samples:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: ingestSamples
      tags: [Studio API]
      summary: Store bike samples
      description: >-
        Answers after the commit. 409 before the class is live and from 7 days after it.
      security: [studioApiKey: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StudioSampleBatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/IngestReceipt' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}/display:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getClassDisplay
      tags: [Studio API]
      summary: Get the in-class screen's rows, filtered by each rider's privacy settings
      security: [studioApiKey: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassDisplay' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/classes/{id}/results:
    parameters: [$ref: '#/components/parameters/Id']
    put:
      operationId: publishResults
      tags: [Studio API]
      summary: Publish totals that override the computed ones
      security: [studioApiKey: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PublishResultsRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/IngestReceipt' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/deletion-requests:
    get:
      operationId: listDeletionRequests
      tags: [Studio API]
      summary: List pending erasure requests
      security: [studioApiKey: []]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequestList' } } }
        default: { $ref: '#/components/responses/Error' }

  /studio/members/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: eraseMember
      tags: [Studio API]
      summary: Erase a member who requested it
      security: [studioApiKey: []]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    memberToken: { type: http, scheme: bearer, description: From /auth/login or /auth/register }
    studioApiKey: { type: http, scheme: bearer, description: From the operator's studio:create command }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The previous page's nextCursor,
        schema: { type: string, maxLength: 200 },
      }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 30 } }

  responses:
    Error:
      description: >-
        400 invalid input, 401 failed sign-in or invalid credential, 404 missing or someone else's, 409 refused by a rule,
        413 too large, 429 rate limited, 503 database unreachable.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Uuid: { type: string, format: uuid }

    Timestamp: { type: string, format: date-time }

    Error:
      type: object
      additionalProperties: false
      required: [code, reason]
      properties:
        code: { type: string, description: 'Stable, in snake_case' }
        reason: { type: string, description: Can be shown to a member verbatim }
        fieldErrors: { type: object, additionalProperties: { type: string } }

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    # Accounts

    Email:
      type: string
      maxLength: 254
      pattern: '^[^\s@,;:<>()"]{1,64}@[^\s@,;:<>()".]+(\.[^\s@,;:<>()".]+)+$'

    Password: { type: string, minLength: 8, maxLength: 128 }

    FullName: { type: string, minLength: 1, maxLength: 100 }

    DisplayName: { type: string, minLength: 2, maxLength: 20 }

    WeightKg: { type: number, minimum: 30, maximum: 250 }

    BirthYear: { type: integer, minimum: 1920, description: At most Member.latestBirthYear }

    MaxHr: { type: integer, minimum: 100, maximum: 230 }

    JoinCode: { type: string, pattern: '^[A-Z0-9]{6}$' }

    RegisterRequest:
      type: object
      additionalProperties: false
      required: [email, password, fullName, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        fullName: { $ref: '#/components/schemas/FullName' }
        displayName: { $ref: '#/components/schemas/DisplayName' }

    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 128 }

    ForgotPasswordRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    PasswordResetForm:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password:
          { type: string, description: 'Checked against Password, so that the page can show the error' }

    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 128 }
        newPassword: { $ref: '#/components/schemas/Password' }

    AuthSession:
      type: object
      additionalProperties: false
      required: [token, member]
      properties:
        token: { type: string }
        member: { $ref: '#/components/schemas/Member' }

    Member:
      type: object
      additionalProperties: false
      required:
        [
          id,
          authUid,
          email,
          fullName,
          displayName,
          photoUrl,
          weightKg,
          birthYear,
          latestBirthYear,
          maxHr,
          estimatedMaxHr,
          zoneThresholds,
          units,
          remindersEnabled,
          homeStudioId,
          homeStudio,
          deletionRequestedAt,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        authUid: { type: string, format: uuid }
        email: { type: string }
        fullName: { type: string }
        displayName: { type: string }
        photoUrl: { type: [string, 'null'] }
        weightKg: { type: [number, 'null'] }
        birthYear: { type: [integer, 'null'] }
        latestBirthYear: { type: integer, description: 'The highest birthYear accepted this year' }
        maxHr: { type: [integer, 'null'] }
        estimatedMaxHr:
          { type: [integer, 'null'], description: '208 - 0.7 x age, rounded; applies while maxHr is null' }
        zoneThresholds:
          { type: [array, 'null'], items: { type: integer }, description: 'The lowest bpm of zones 2 to 5' }
        units: { type: string, enum: [metric, imperial] }
        remindersEnabled: { type: boolean }
        homeStudioId: { type: [string, 'null'], format: uuid }
        homeStudio: { anyOf: [{ $ref: '#/components/schemas/Studio' }, { type: 'null' }] }
        deletionRequestedAt: { type: [string, 'null'], format: date-time }
        createdAt: { type: string, format: date-time }

    UpdateMemberRequest:
      type: object
      additionalProperties: false
      properties:
        fullName: { $ref: '#/components/schemas/FullName' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        weightKg: { anyOf: [{ $ref: '#/components/schemas/WeightKg' }, { type: 'null' }] }
        birthYear: { anyOf: [{ $ref: '#/components/schemas/BirthYear' }, { type: 'null' }] }
        maxHr: { anyOf: [{ $ref: '#/components/schemas/MaxHr' }, { type: 'null' }] }
        units: { type: string, enum: [metric, imperial] }
        remindersEnabled: { type: boolean }

    PrivacySettings:
      description: >-
        Incognito overrides the four toggles, which keep their stored values.
      type: object
      additionalProperties: false
      required:
        [memberId, incognito, showOnLeaderboard, showRealName, showPhoto, showMetricsOnScreen, updatedAt]
      properties:
        memberId: { type: string, format: uuid }
        incognito: { type: boolean }
        showOnLeaderboard: { type: boolean }
        showRealName: { type: boolean }
        showPhoto: { type: boolean }
        showMetricsOnScreen: { type: boolean }
        updatedAt: { type: string, format: date-time }

    UpdatePrivacyRequest:
      type: object
      additionalProperties: false
      properties:
        incognito: { type: boolean }
        showOnLeaderboard: { type: boolean }
        showRealName: { type: boolean }
        showPhoto: { type: boolean }
        showMetricsOnScreen: { type: boolean }

    # Studios

    Studio:
      type: object
      additionalProperties: false
      required: [id, name, city, timezone, hasNumberedBikes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        timezone: { type: string }
        hasNumberedBikes: { type: boolean }

    StudioList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Studio' } }

    JoinStudioRequest:
      type: object
      additionalProperties: false
      required: [joinCode]
      properties:
        joinCode:
          {
            type: string,
            minLength: 1,
            maxLength: 32,
            description: 'A JoinCode; case, spaces and hyphens are ignored',
          }
        studioId: { type: string, format: uuid, description: "When given, the code must be this studio's" }

    Instructor:
      type: object
      additionalProperties: false
      required: [id, studioId, name, photoUrl]
      properties:
        id: { type: string, format: uuid }
        studioId: { type: string, format: uuid }
        name: { type: string }
        photoUrl: { type: [string, 'null'] }

    CommunityInstructor:
      type: object
      additionalProperties: false
      required: [instructor, upcomingClassCount, rideCount]
      properties:
        instructor: { $ref: '#/components/schemas/Instructor' }
        upcomingClassCount: { type: integer, description: 'In the next 7 days' }
        rideCount: { type: integer, description: "The member's rides with this instructor" }

    StudioCommunity:
      type: object
      additionalProperties: false
      required: [studio, instructors, month, riderCount, entries]
      properties:
        studio: { $ref: '#/components/schemas/Studio' }
        instructors: { type: array, items: { $ref: '#/components/schemas/CommunityInstructor' } }
        month: { type: string, description: "yyyy-MM in the studio's time zone" }
        riderCount: { type: integer }
        entries:
          {
            type: array,
            items: { $ref: '#/components/schemas/LeaderboardEntry' },
            description: "The top 50 by energy this month, then the member's own row when it ranks lower",
          }

    # Booking

    ClassState: { type: string, enum: [scheduled, live, finished, cancelled] }

    BookingFields:
      type: object
      required:
        [id, classId, memberId, bikeNumber, status, waitlistPos, waitlistExpiresAt, createdAt, checkedInAt]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        bikeNumber: { type: [integer, 'null'] }
        status: { type: string, enum: [booked, waitlisted, cancelled, checkedIn, noShow, attended] }
        waitlistPos: { type: [integer, 'null'] }
        waitlistExpiresAt: { type: [string, 'null'], format: date-time }
        createdAt: { type: string, format: date-time }
        checkedInAt: { type: [string, 'null'], format: date-time }

    Booking:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/BookingFields'

    UpcomingBooking:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/BookingFields'
        - type: object
          required: [classSession]
          properties:
            classSession: { $ref: '#/components/schemas/ClassSession' }

    UpcomingBookingList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UpcomingBooking' } }

    ClassFields:
      type: object
      required:
        [
          id,
          studioId,
          instructorId,
          instructor,
          name,
          description,
          classType,
          room,
          startAt,
          endAt,
          durationMin,
          capacity,
          bookedCount,
          waitlistCapacity,
          waitlistCount,
          bookingOpensAt,
          checkInOpensAt,
          checkInClosesAt,
          state,
          startedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        studioId: { type: string, format: uuid }
        instructorId: { type: string, format: uuid }
        instructor: { $ref: '#/components/schemas/Instructor' }
        name: { type: string }
        description: { type: [string, 'null'] }
        classType: { type: string }
        room: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time, description: 'The planned end' }
        durationMin: { type: integer }
        capacity: { type: integer }
        bookedCount: { type: integer }
        waitlistCapacity: { type: [integer, 'null'] }
        waitlistCount: { type: integer }
        bookingOpensAt: { type: [string, 'null'], format: date-time }
        checkInOpensAt: { type: string, format: date-time }
        checkInClosesAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/ClassState' }
        startedAt: { type: [string, 'null'], format: date-time }

    ClassSession:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/ClassFields'
        - type: object
          required: [booking]
          properties:
            booking:
              {
                anyOf: [{ $ref: '#/components/schemas/Booking' }, { type: 'null' }],
                description: "The caller's latest booking of this class",
              }

    ClassSessionList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClassSession' } }

    ClassDetail:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/ClassFields'
        - type: object
          required: [booking, bikeMap, waitlistOdds, personalBestEnergy, ridesWithInstructorCount, resultId]
          properties:
            booking:
              {
                anyOf: [{ $ref: '#/components/schemas/Booking' }, { type: 'null' }],
                description: "The caller's latest booking of this class",
              }
            bikeMap:
              {
                anyOf: [{ $ref: '#/components/schemas/BikeMap' }, { type: 'null' }],
                description: 'Null unless the studio has numbered bikes',
              }
            waitlistOdds: { anyOf: [{ $ref: '#/components/schemas/WaitlistOdds' }, { type: 'null' }] }
            personalBestEnergy:
              { type: [number, 'null'], description: "The member's best for this classType" }
            ridesWithInstructorCount: { type: integer }
            resultId:
              { type: [string, 'null'], format: uuid, description: "The member's result of this class" }

    BikeMap:
      type: object
      additionalProperties: false
      required: [bikeCount, columnCount, unavailableBikeNumbers, takenBikeNumbers]
      properties:
        bikeCount: { type: integer }
        columnCount: { type: integer }
        unavailableBikeNumbers: { type: array, items: { type: integer } }
        takenBikeNumbers:
          { type: array, items: { type: integer }, description: "The caller's own bike included" }

    WaitlistOdds:
      description: >-
        How often the member's waitlist position, or the next one if the member is not on the list, got in
        during this weekly slot's last 10 comparable classes. Given only with at least 4.
      type: object
      additionalProperties: false
      required: [position, promotedCount, classCount]
      properties:
        position: { type: integer }
        promotedCount: { type: integer }
        classCount: { type: integer }

    BookClassRequest:
      type: object
      additionalProperties: false
      required: [classId]
      properties:
        classId: { type: string, format: uuid }

    PickBikeRequest:
      type: object
      additionalProperties: false
      required: [bikeNumber]
      properties:
        bikeNumber: { type: integer, minimum: 1, maximum: 500 }

    WaitlistDeadlineRequest:
      type: object
      additionalProperties: false
      required: [waitlistExpiresAt]
      properties:
        waitlistExpiresAt:
          {
            type: [string, 'null'],
            format: date-time,
            description: 'In the future and before the class starts',
          }

    # Notifications

    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, title, body, classId, createdAt, readAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [promotion, reminder, classChanged, classCancelled, waitlistExpired] }
        title: { type: string }
        body: { type: string }
        classId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        readAt: { type: [string, 'null'], format: date-time }

    NotificationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: [string, 'null'] }
        unreadCount: { type: integer }

    MarkNotificationsReadRequest:
      type: object
      additionalProperties: false
      required: [notificationIds]
      properties:
        notificationIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }

    RegisterDeviceRequest:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, minLength: 1, maxLength: 1024, pattern: '^[A-Za-z0-9_:.-]+$' }

    # Live

    LiveSample:
      type: object
      additionalProperties: false
      required: [classId, memberId, t, hr, powerW, cadenceRpm, speedKmh, distanceKm, calories, energy]
      properties:
        classId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        t: { type: integer, description: 'Whole seconds since startedAt' }
        hr: { type: [integer, 'null'] }
        powerW: { type: [integer, 'null'] }
        cadenceRpm: { type: [integer, 'null'] }
        speedKmh: { type: [number, 'null'] }
        distanceKm: { type: [number, 'null'] }
        calories: { type: number }
        energy: { type: number, description: 'Cumulative kJ' }

    LeaderboardEntry:
      type: object
      additionalProperties: false
      required: [entryId, label, photoUrl, rank, energy, hidden, isSelf]
      properties:
        entryId: { type: integer, description: 'Stable within one leaderboard; not the bike number' }
        label: { type: string }
        photoUrl: { type: [string, 'null'] }
        rank: { type: integer, description: 'Ties share a rank' }
        energy: { type: number }
        hidden: { type: boolean }
        isSelf: { type: boolean }

    Leaderboard:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }

    EnergyCurve:
      description: Cumulative kJ at 0%, 1%, ..., 100% of the ride's duration
      type: array
      items: { type: number }

    ReferenceRide:
      type: object
      additionalProperties: false
      required: [resultId, className, localDate, durationMin, energy, energyCurve]
      properties:
        resultId: { type: string, format: uuid }
        className: { type: string }
        localDate: { type: string, format: date }
        durationMin: { type: integer }
        energy: { type: number }
        energyCurve: { $ref: '#/components/schemas/EnergyCurve' }

    ReadingTotal:
      type: object
      additionalProperties: false
      required: [sum, count]
      properties:
        sum: { type: number }
        count: { type: integer, description: 'Seconds that have a reading' }

    PowerReading:
      type: object
      additionalProperties: false
      required: [t, powerW]
      properties:
        t: { type: integer }
        powerW: { type: integer }

    RideProgress:
      type: object
      additionalProperties: false
      required: [lastT, power, cadence, maxPowerW, recentPower, personalBest, resultId]
      properties:
        lastT: { type: [integer, 'null'], description: 'The latest studio sample that the totals include' }
        power: { $ref: '#/components/schemas/ReadingTotal' }
        cadence: { $ref: '#/components/schemas/ReadingTotal' }
        maxPowerW: { type: [integer, 'null'] }
        recentPower:
          {
            type: array,
            items: { $ref: '#/components/schemas/PowerReading' },
            description: 'The 5 minutes up to lastT',
          }
        personalBest:
          {
            anyOf: [{ $ref: '#/components/schemas/ReferenceRide' }, { type: 'null' }],
            description: 'The best earlier ride of this classType',
          }
        resultId: { type: [string, 'null'], format: uuid, description: 'Set once the class has finished' }

    StrapSample:
      type: object
      additionalProperties: false
      required: [recordedAt, hr]
      properties:
        recordedAt: { type: string, format: date-time, description: "By the server's clock" }
        hr: { type: integer }

    StrapSampleBatch:
      type: object
      additionalProperties: false
      required: [samples]
      properties:
        samples: { type: array, items: { $ref: '#/components/schemas/StrapSample' }, maxItems: 1000 }

    # WebSocket messages

    ClassStateMessage:
      description: >-
        Sent on connect and on change.
      type: object
      additionalProperties: false
      required: [type, state, startedAt, serverTime]
      properties:
        type: { type: string, enum: [classState] }
        state: { $ref: '#/components/schemas/ClassState' }
        startedAt: { type: [string, 'null'], format: date-time }
        serverTime: { type: string, format: date-time }

    SampleMessage:
      description: >-
        The rider's own sample. Sent once per new studio sample, and on connect if under 10 s old.
      type: object
      additionalProperties: false
      required: [type, sample]
      properties:
        type: { type: string, enum: [sample] }
        sample: { $ref: '#/components/schemas/LiveSample' }

    LeaderboardMessage:
      description: >-
        Sent on connect, and when a rider or label changes.
      type: object
      additionalProperties: false
      required: [type, entries]
      properties:
        type: { type: string, enum: [leaderboard] }
        entries: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }

    RankUpdateMessage:
      description: >-
        Sent once per studio batch.
      type: object
      additionalProperties: false
      required: [type, entries]
      properties:
        type: { type: string, enum: [rankUpdate] }
        entries:
          {
            type: array,
            items: { type: array, items: { type: number } },
            description: 'One [entryId, rank, energy] per ranked rider',
          }

    PrivacyAppliedMessage:
      description: >-
        Sent after the rider's own change took effect.
      type: object
      additionalProperties: false
      required: [type, privacy]
      properties:
        type: { type: string, enum: [privacyApplied] }
        privacy: { $ref: '#/components/schemas/PrivacySettings' }

    SampleAckMessage:
      description: >-
        Sent after that strap sample is committed. It repeats the client's recordedAt unchanged.
      type: object
      additionalProperties: false
      required: [type, recordedAt]
      properties:
        type: { type: string, enum: [sampleAck] }
        recordedAt: { type: string, format: date-time }

    HeartbeatMessage:
      description: >-
        Sent at least every 4 s while no other message is, so that a client can detect a dead connection.
      type: object
      additionalProperties: false
      required: [type, serverTime]
      properties:
        type: { type: string, enum: [heartbeat] }
        serverTime: { type: string, format: date-time }

    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/ClassStateMessage'
        - $ref: '#/components/schemas/SampleMessage'
        - $ref: '#/components/schemas/LeaderboardMessage'
        - $ref: '#/components/schemas/RankUpdateMessage'
        - $ref: '#/components/schemas/PrivacyAppliedMessage'
        - $ref: '#/components/schemas/SampleAckMessage'
        - $ref: '#/components/schemas/HeartbeatMessage'

    ClientMessage:
      description: >-
        A strap sample, about one per second. A backlog goes over HTTP.
      type: object
      additionalProperties: false
      required: [type, recordedAt, hr]
      properties:
        type: { type: string, enum: [sample] }
        recordedAt: { type: string, format: date-time }
        hr: { type: integer }

    # History

    SessionResultFields:
      type: object
      required:
        [
          id,
          classId,
          memberId,
          classType,
          className,
          instructorName,
          date,
          localDate,
          durationMin,
          avgHr,
          maxHr,
          avgPowerW,
          maxPowerW,
          avgCadenceRpm,
          distanceKm,
          calories,
          energy,
          rank,
          riders,
          zoneSeconds,
          isPersonalBest,
          isExcludedFromBests,
        ]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        classType: { type: string }
        className: { type: string }
        instructorName: { type: string }
        date: { type: string, format: date-time, description: "The class's startAt" }
        localDate: { type: string, format: date, description: "In the time zone of the class's studio" }
        durationMin: { type: integer }
        avgHr: { type: [integer, 'null'] }
        maxHr: { type: [integer, 'null'] }
        avgPowerW: { type: [integer, 'null'] }
        maxPowerW: { type: [integer, 'null'] }
        avgCadenceRpm: { type: [integer, 'null'] }
        distanceKm: { type: [number, 'null'] }
        calories: { type: number }
        energy: { type: number }
        rank: { type: [integer, 'null'], description: 'Null without bike data' }
        riders: { type: integer }
        zoneSeconds: { type: array, items: { type: integer }, minItems: 5, maxItems: 5 }
        isPersonalBest:
          {
            type: boolean,
            description: 'It beat every earlier ride of its classType; the first ride only sets the baseline',
          }
        isExcludedFromBests: { type: boolean }

    SessionResult:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/SessionResultFields'

    SessionResultPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SessionResult' } }
        nextCursor: { type: [string, 'null'] }

    RideSeries:
      description: >-
        One value per second from t = 0, null where there is no reading. Both arrays have the same length.
      type: object
      additionalProperties: false
      required: [powerW, hr]
      properties:
        powerW: { type: array, items: { type: [integer, 'null'] } }
        hr: { type: array, items: { type: [integer, 'null'] } }

    BestEffort:
      type: object
      additionalProperties: false
      required: [durationSeconds, powerW]
      properties:
        durationSeconds: { type: integer, description: '5, 60, 300 or 1200' }
        powerW: { type: [integer, 'null'] }

    SessionResultDetail:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/SessionResultFields'
        - type: object
          required: [series, energyCurve, bestEfforts, zoneThresholds, comparison, milestones]
          properties:
            series: { $ref: '#/components/schemas/RideSeries' }
            energyCurve: { $ref: '#/components/schemas/EnergyCurve' }
            bestEfforts: { type: array, items: { $ref: '#/components/schemas/BestEffort' } }
            zoneThresholds:
              { type: [array, 'null'], items: { type: integer }, description: "As on the ride's day" }
            comparison:
              {
                anyOf: [{ $ref: '#/components/schemas/ReferenceRide' }, { type: 'null' }],
                description: 'For a ride with isPersonalBest, the best that it beat; otherwise the best other ride of its classType',
              }
            milestones:
              {
                type: array,
                items: { $ref: '#/components/schemas/Milestone' },
                description: 'Those that this ride achieved',
              }

    UpdateResultRequest:
      type: object
      additionalProperties: false
      required: [isExcludedFromBests]
      properties:
        isExcludedFromBests: { type: boolean }

    Milestone:
      type: object
      additionalProperties: false
      required: [id, memberId, kind, threshold, classType, resultId, achievedAt, localDate]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        kind: { type: string, enum: [classes, energy, pb] }
        threshold: { type: number, description: "A class count, total kJ, or the ride's kJ" }
        classType: { type: [string, 'null'], description: 'Set for kind pb' }
        resultId: { type: string, format: uuid }
        achievedAt: { type: string, format: date-time }
        localDate: { type: string, format: date }

    UpcomingMilestone:
      type: object
      additionalProperties: false
      required: [kind, threshold, progress]
      properties:
        kind: { type: string, enum: [classes, energy] }
        threshold: { type: number }
        progress: { type: number, description: "The member's class count or total kJ" }

    MilestoneList:
      type: object
      additionalProperties: false
      required: [items, upcoming]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Milestone' } }
        upcoming:
          {
            type: array,
            items: { $ref: '#/components/schemas/UpcomingMilestone' },
            description: 'Every threshold not yet reached, ascending within its kind',
          }

    WeekTotal:
      type: object
      additionalProperties: false
      required: [weekStart, classCount, energy, avgPowerW]
      properties:
        weekStart: { type: string, format: date, description: 'A Monday' }
        classCount: { type: integer }
        energy: { type: number }
        avgPowerW: { type: [integer, 'null'], description: 'Weighted by time' }

    DayTotal:
      type: object
      additionalProperties: false
      required: [date, classCount, energy]
      properties:
        date: { type: string, format: date }
        classCount: { type: integer }
        energy: { type: number }

    MonthTotal:
      type: object
      additionalProperties: false
      required: [month, classCount]
      properties:
        month: { type: string, description: 'yyyy-MM' }
        classCount: { type: integer }

    PersonalBest:
      type: object
      additionalProperties: false
      required: [classType, resultId, localDate, energy]
      properties:
        classType: { type: string }
        resultId: { type: string, format: uuid }
        localDate: { type: string, format: date }
        energy: { type: number }

    HistorySummary:
      type: object
      additionalProperties: false
      required: [today, classCount, totalEnergy, streakWeekCount, weeks, days, months, personalBests]
      properties:
        today: { type: string, format: date, description: "In the home studio's time zone" }
        classCount: { type: integer }
        totalEnergy: { type: number }
        streakWeekCount:
          {
            type: integer,
            description: 'Consecutive weeks with a ride; the current week does not break it before it ends',
          }
        weeks:
          {
            type: array,
            items: { $ref: '#/components/schemas/WeekTotal' },
            description: 'The last 52, oldest first, ending with the current week',
          }
        days:
          {
            type: array,
            items: { $ref: '#/components/schemas/DayTotal' },
            description: 'The days with a ride in those weeks',
          }
        months:
          {
            type: array,
            items: { $ref: '#/components/schemas/MonthTotal' },
            description: 'Every month with a ride',
          }
        personalBests: { type: array, items: { $ref: '#/components/schemas/PersonalBest' } }

    # Studio API

    PutInstructorRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        photoUrl: { type: [string, 'null'], maxLength: 2000, pattern: '^https://\S+$' }

    BikeLayout:
      type: object
      additionalProperties: false
      required: [bikeCount, columnCount]
      properties:
        bikeCount: { type: integer, minimum: 1, maximum: 500 }
        columnCount: { type: integer, minimum: 1, maximum: 50 }
        unavailableBikeNumbers: { type: array, items: { type: integer }, maxItems: 500, uniqueItems: true }

    PutClassRequest:
      type: object
      additionalProperties: false
      required: [instructorId, name, classType, room, startAt, durationMin, capacity]
      properties:
        instructorId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        description: { type: [string, 'null'], maxLength: 2000 }
        classType: { type: string, minLength: 1, maxLength: 50 }
        room: { type: string, minLength: 1, maxLength: 50 }
        startAt: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 1, maximum: 360 }
        capacity: { type: integer, minimum: 1, maximum: 500 }
        waitlistCapacity:
          { type: [integer, 'null'], minimum: 0, maximum: 1000, description: 'Unlimited when absent' }
        bookingOpensAt: { type: [string, 'null'], format: date-time }
        bikeLayout: { anyOf: [{ $ref: '#/components/schemas/BikeLayout' }, { type: 'null' }] }

    StudioClassSession:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/ClassFields'

    ClassStateRequest:
      type: object
      additionalProperties: false
      required: [state]
      properties:
        state: { type: string, enum: [live, finished, cancelled] }
        elapsedSeconds:
          {
            type: integer,
            minimum: 0,
            maximum: 25200,
            description: "startedAt is the server's time minus this, so the studio's clock does not matter",
          }

    StudioBooking:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/BookingFields'
        - type: object
          required: [fullName]
          properties:
            fullName: { type: string }

    StudioBookingList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudioBooking' } }

    StudioSample:
      description: >-
        A reading outside its range is stored as missing, and the rest of the sample is kept.
      type: object
      additionalProperties: false
      required: [memberId, t, energy]
      properties:
        memberId: { type: string, format: uuid }
        t:
          {
            type: integer,
            description: 'From 0 to the planned duration plus 1 hour, or the sample is skipped',
          }
        energy: { type: number, description: 'Cumulative kJ' }
        powerW: { type: [number, 'null'], description: '0 to 2500' }
        hr: { type: [number, 'null'], description: '25 to 250' }
        cadenceRpm: { type: [number, 'null'], description: '0 to 250' }
        speedKmh: { type: [number, 'null'], description: '0 to 150' }
        distanceKm: { type: [number, 'null'], description: 'Cumulative' }
        calories: { type: [number, 'null'], description: 'Cumulative' }

    StudioSampleBatch:
      type: object
      additionalProperties: false
      required: [samples]
      properties:
        samples: { type: array, items: { $ref: '#/components/schemas/StudioSample' }, maxItems: 5000 }

    IngestReceipt:
      type: object
      additionalProperties: false
      required: [storedCount, skippedCount]
      properties:
        storedCount: { type: integer }
        skippedCount: { type: integer }

    DisplayRow:
      description: >-
        The three metrics are present only for a rider who shows them on the studio screen.
      type: object
      additionalProperties: false
      required: [entryId, label, photoUrl, rank, energy, hidden]
      properties:
        entryId: { type: integer }
        label: { type: string }
        photoUrl: { type: [string, 'null'] }
        rank: { type: integer }
        energy: { type: number }
        hidden: { type: boolean }
        powerW: { type: [integer, 'null'] }
        cadenceRpm: { type: [integer, 'null'] }
        hr: { type: [integer, 'null'] }

    ClassDisplay:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DisplayRow' } }

    PublishedResult:
      type: object
      additionalProperties: false
      required: [memberId, energy]
      properties:
        memberId: { type: string, format: uuid }
        energy: { type: number, minimum: 0, maximum: 100000 }
        distanceKm: { type: [number, 'null'], minimum: 0, maximum: 2000 }
        calories: { type: [number, 'null'], minimum: 0, maximum: 100000 }
        avgPowerW: { type: [number, 'null'], minimum: 0, maximum: 2500 }

    PublishResultsRequest:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PublishedResult' }, maxItems: 500 }

    DeletionRequest:
      type: object
      additionalProperties: false
      required: [memberId, fullName, email, deletionRequestedAt]
      properties:
        memberId: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
        deletionRequestedAt: { type: string, format: date-time }

    DeletionRequestList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
