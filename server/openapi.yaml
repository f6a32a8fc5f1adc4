openapi: '3.0.3'
info:
  title: Understudy API
  version: '1.0.0'
  description: >-
    Lists return `{items, nextCursor}` with keyset paging. Dates are `YYYY-MM-DD` and times of day
    are `HH:MM`, both local to the venue. Money is an integer count of ISO 4217 minor units.


    A creating request carries a client-generated `id`. Repeating it returns the resource to its
    creator and 409 to anyone else. Repeating a finished transition returns the current resource.


    Statuses: 401 invalid session or credentials, 402 plan limit, 403 suspended account, 404
    missing or not readable by the caller, 409 refused transition, 413 body too large, 422 invalid
    input or declined payment, 429 rate limit with `Retry-After`, 503 capability without a
    provider.


    `GET /ws` upgrades to a WebSocket that carries JSON frames: `ClientFrame` to the server and
    `ServerFrame` back. The first client frame must be an `AuthFrame`.
security: [{ session: [] }]

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [System]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [System]
      summary: Report that the server can reach its database
      security: []
      responses:
        '200':
          description: OK
        default: { $ref: '#/components/responses/Failure' }

  /config:
    get:
      operationId: getConfig
      tags: [System]
      summary: List the available capabilities
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Config' }
        default: { $ref: '#/components/responses/Failure' }

  /towns:
    get:
      operationId: searchTowns
      tags: [Geography]
      summary: Search towns by prefix
      security: []
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, maxLength: 80 }
          x-oapi-codegen-extra-tags: { validate: max=80 }
        - name: country
          in: query
          description: Towns of this country rank first.
          schema: { type: string, maxLength: 8 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=8' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TownList' }
        default: { $ref: '#/components/responses/Failure' }

  /towns/nearest:
    get:
      operationId: getNearestTown
      tags: [Geography]
      summary: Get the town nearest to a position
      security: []
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
          x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' }
        - name: lng
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
          x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Town' }
        default: { $ref: '#/components/responses/Failure' }

  /countries:
    get:
      operationId: listCountries
      tags: [Geography]
      summary: List countries with their calling codes
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CountryList' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [Authentication]
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: logIn
      tags: [Authentication]
      summary: Sign in with email and password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [Authentication]
      summary: End the session and remove its push token
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/request:
    post:
      operationId: requestPhoneCode
      tags: [Authentication]
      summary: Send a six-digit code by SMS
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneCodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/verify:
    post:
      operationId: verifyPhoneCode
      tags: [Authentication]
      summary: Exchange a code for a session or a sign-up token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyPhoneRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhoneVerification' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset/request:
    post:
      operationId: requestPasswordReset
      tags: [Authentication]
      summary: Send a reset code by mail
      description: The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetCodeRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags: [Authentication]
      summary: Set a new password and end all earlier sessions
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetPasswordRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [Account]
      summary: Get the caller's account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      tags: [Account]
      summary: Edit the profile and settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateUserRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the account
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /me/photo:
    delete:
      operationId: deleteProfilePhoto
      tags: [Account]
      summary: Remove the profile photo
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /me/password:
    put:
      operationId: changePassword
      tags: [Account]
      summary: Change the password and end the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /me/phone:
    put:
      operationId: setPhone
      tags: [Account]
      summary: Add or change the phone number with a code from `/auth/code/request`
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyPhoneRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /me/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [Account]
      summary: List the effects of deleting the account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Failure' }

  /me/export:
    get:
      operationId: exportData
      tags: [Account]
      summary: Download the caller's data
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Failure' }

  /users/{id}:
    get:
      operationId: getProfile
      tags: [Profiles]
      summary: Get a public profile
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }

  /favorites:
    get:
      operationId: listFavorites
      tags: [Profiles]
      summary: List the caller's favorites
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /favorites/{userId}:
    put:
      operationId: addFavorite
      tags: [Profiles]
      summary: Add a performer to the favorites
      parameters: [{ $ref: '#/components/parameters/userIdPath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeFavorite
      tags: [Profiles]
      summary: Remove a performer from the favorites
      parameters: [{ $ref: '#/components/parameters/userIdPath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /me/plan:
    get:
      operationId: getPlan
      tags: [Plans]
      summary: Get the plan and the usage of each free limit
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /me/plan/receipts:
    post:
      operationId: submitReceipt
      tags: [Plans]
      summary: Verify a store receipt and apply its plan
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /me/standby:
    put:
      operationId: startStandby
      tags: [Availability]
      summary: Go on standby
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StandbyRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: stopStandby
      tags: [Availability]
      summary: End standby
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /me/unavailable-dates:
    get:
      operationId: listUnavailableDates
      tags: [Availability]
      summary: List unavailable dates from today on
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DateList' }
        default: { $ref: '#/components/responses/Failure' }

  /me/unavailable-dates/{date}:
    put:
      operationId: addUnavailableDate
      tags: [Availability]
      summary: Mark a date as unavailable
      parameters: [{ $ref: '#/components/parameters/datePath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeUnavailableDate
      tags: [Availability]
      summary: Mark a date as available
      parameters: [{ $ref: '#/components/parameters/datePath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /venues:
    get:
      operationId: listVenues
      tags: [Venues]
      summary: List saved venues
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VenuePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createVenue
      tags: [Venues]
      summary: Save a venue
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Failure' }

  /venues/{id}:
    get:
      operationId: getVenue
      tags: [Venues]
      summary: Get a saved venue
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateVenue
      tags: [Venues]
      summary: Edit a saved venue
      description: Posted jobs keep their venue snapshot.
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteVenue
      tags: [Venues]
      summary: Delete a saved venue
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /jobs:
    get:
      operationId: searchJobs
      tags: [Jobs]
      summary: List open jobs by date, then distance, then start
      parameters:
        - name: radiusKm
          in: query
          description: Defaults to the caller's radius.
          schema: { type: integer, format: int32, minimum: 1, maximum: 200 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }
        - name: lat
          in: query
          description: With `lng`. Defaults to the caller's home.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-90,max=90' }
        - name: lng
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-180,max=180' }
        - name: dateFrom
          in: query
          schema: { type: string, format: date }
        - name: dateTo
          in: query
          schema: { type: string, format: date }
        - name: minFeeMinor
          in: query
          description: Matches only jobs in `currency`.
          schema: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000' }
        - name: currency
          in: query
          description: The currency of `minFeeMinor`. Defaults to the caller's.
          schema: { type: string, maxLength: 8 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=8' }
        - name: actKind
          in: query
          schema:
            type: array
            items: { $ref: '#/components/schemas/ActKind' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,dive,enum' }
        - name: skill
          in: query
          description: Hides jobs that ask for another skill. Jobs without a skill are kept.
          schema:
            type: array
            items: { $ref: '#/components/schemas/Skill' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,dive,enum' }
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createJob
      tags: [Jobs]
      summary: Publish a job
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}:
    get:
      operationId: getJob
      tags: [Jobs]
      summary: Get a job
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateJob
      tags: [Jobs]
      summary: Edit a job
      description: >-
        The body replaces the job. Unchanged fields are not validated against the clock again.
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/cancel:
    post:
      operationId: cancelJob
      tags: [Jobs]
      summary: Cancel a job with its offer or booking
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelJobRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }

  /share/jobs/{id}:
    get:
      operationId: getJobSharePage
      tags: [Jobs]
      summary: Render the page behind a job's share link
      security: []
      parameters:
        - name: id
          in: path
          required: true
          description: A truncated or malformed id renders the not-found page.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        '404':
          description: Not found
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /share/users/{id}:
    get:
      operationId: getProfileSharePage
      tags: [Jobs]
      summary: Render the page behind a profile's share link
      security: []
      parameters:
        - name: id
          in: path
          required: true
          description: A truncated or malformed id renders the not-found page.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        '404':
          description: Not found
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/applications:
    get:
      operationId: listApplications
      tags: [Applications]
      summary: List a job's applications, for its booker
      parameters:
        - $ref: '#/components/parameters/idPath'
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createApplication
      tags: [Applications]
      summary: Apply for a job
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Failure' }

  /applications/{id}/withdraw:
    post:
      operationId: withdrawApplication
      tags: [Applications]
      summary: Withdraw an application
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Failure' }

  /applications/{id}/decline:
    post:
      operationId: declineApplication
      tags: [Applications]
      summary: Decline an application
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/candidates:
    get:
      operationId: listCandidates
      tags: [Applications]
      summary: List suggested, favorite and standby performers
      parameters:
        - $ref: '#/components/parameters/idPath'
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CandidatePage' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/candidates/{userId}/decline:
    post:
      operationId: declineCandidate
      tags: [Applications]
      summary: Remove a candidate from the job
      parameters:
        - $ref: '#/components/parameters/idPath'
        - $ref: '#/components/parameters/userIdPath'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/offers:
    post:
      operationId: createOffer
      tags: [Offers]
      summary: Make an offer
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /offers/{id}:
    get:
      operationId: getOffer
      tags: [Offers]
      summary: Get an offer
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /offers/{id}/pay:
    post:
      operationId: payOffer
      tags: [Offers]
      summary: Hold the fee
      description: >-
        A declined payment returns 422 `payment_failed`. After a provider timeout the offer is
        returned with `paymentStatus` pending, and a task records the outcome.
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /offers/{id}/accept:
    post:
      operationId: acceptOffer
      tags: [Offers]
      summary: Accept an offer and confirm the booking
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /offers/{id}/decline:
    post:
      operationId: declineOffer
      tags: [Offers]
      summary: Decline an offer
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /offers/{id}/cancel:
    post:
      operationId: cancelOffer
      tags: [Offers]
      summary: Cancel an offer and its offer queue
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings:
    get:
      operationId: listBookings
      tags: [Bookings]
      summary: List the caller's bookings, latest start first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BookingStatus' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [Bookings]
      summary: Get a booking
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [Bookings]
      summary: Cancel as the performer and reopen the job
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelBookingRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/en-route:
    post:
      operationId: markEnRoute
      tags: [Bookings]
      summary: Tell the booker that the performer has set off
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/dispute:
    post:
      operationId: openDispute
      tags: [Bookings]
      summary: Open a dispute as the booker
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpenDisputeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/dispute/contest:
    post:
      operationId: contestDispute
      tags: [Bookings]
      summary: Contest a dispute as the performer
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContestDisputeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/dispute/concede:
    post:
      operationId: concedeDispute
      tags: [Bookings]
      summary: Concede a dispute and refund the fee
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/dispute/withdraw:
    post:
      operationId: withdrawDispute
      tags: [Bookings]
      summary: Withdraw a dispute and release the fee
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/ratings:
    post:
      operationId: createRating
      tags: [Bookings]
      summary: Rate the other party of a completed booking
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rating' }
        default: { $ref: '#/components/responses/Failure' }

  /schedule:
    get:
      operationId: listSchedule
      tags: [Schedule]
      summary: List the caller's jobs, applications and bookings
      description: >-
        Active items come first, in the order of `ScheduleStatus` and then by start. The rest
        follow, latest start first.
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleItemPage' }
        default: { $ref: '#/components/responses/Failure' }

  /schedule/months/{month}:
    get:
      operationId: listScheduleMonth
      tags: [Schedule]
      summary: List one month's items by start
      parameters: [{ $ref: '#/components/parameters/monthPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleItemList' }
        default: { $ref: '#/components/responses/Failure' }

  /dashboard:
    get:
      operationId: getDashboard
      tags: [Schedule]
      summary: Get the booker's overview
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Failure' }

  /payments:
    get:
      operationId: listPayments
      tags: [Payments]
      summary: List the caller's payments, newest first
      parameters:
        - name: direction
          in: query
          schema: { $ref: '#/components/schemas/PaymentDirection' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
        default: { $ref: '#/components/responses/Failure' }

  /payments/totals:
    get:
      operationId: getPaymentTotals
      tags: [Payments]
      summary: Get totals per currency and month
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentTotals' }
        default: { $ref: '#/components/responses/Failure' }

  /payments/export:
    get:
      operationId: exportPayments
      tags: [Payments]
      summary: Export the payments of jobs in a date range as CSV
      parameters:
        - name: dateFrom
          in: query
          required: true
          schema: { type: string, format: date }
        - name: dateTo
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /payments/{id}:
    get:
      operationId: getPayment
      tags: [Payments]
      summary: Get a payment
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Failure' }

  /me/payout-account:
    put:
      operationId: setPayoutAccount
      tags: [Payments]
      summary: Add or change the payout details
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutAccountRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /threads:
    get:
      operationId: listThreads
      tags: [Chat]
      summary: List threads, latest activity first
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: openThread
      tags: [Chat]
      summary: Get or create the thread of a job and a performer
      description: >-
        An application or an offer creates its thread. A booker uses this operation to message a
        candidate.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}:
    get:
      operationId: getThread
      tags: [Chat]
      summary: Get a thread
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [Chat]
      summary: List messages, newest first
      parameters:
        - $ref: '#/components/parameters/idPath'
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}/read:
    post:
      operationId: markThreadRead
      tags: [Chat]
      summary: Mark messages up to a sequence number as read
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadThreadRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /photos/{id}:
    put:
      operationId: uploadPhoto
      tags: [Chat]
      summary: Upload a photo of at most 10 MiB and 50 megapixels
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getPhoto
      tags: [Chat]
      summary: Download a photo
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      summary: List notifications, newest first
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [Notifications]
      summary: Mark every notification as read
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [Notifications]
      summary: Mark a notification as read
      parameters: [{ $ref: '#/components/parameters/idPath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /me/unread-counts:
    get:
      operationId: getUnreadCounts
      tags: [Notifications]
      summary: Count unread notifications and messages
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
        default: { $ref: '#/components/responses/Failure' }

  /me/push-token:
    put:
      operationId: setPushToken
      tags: [Notifications]
      summary: Register the device's push token for this session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /blocks:
    get:
      operationId: listBlocks
      tags: [Moderation]
      summary: List the users whom the caller has blocked
      parameters:
        - $ref: '#/components/parameters/cursorQuery'
        - $ref: '#/components/parameters/limitQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: blockUser
      tags: [Moderation]
      summary: Block a user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /blocks/{userId}:
    delete:
      operationId: unblockUser
      tags: [Moderation]
      summary: Unblock a user
      parameters: [{ $ref: '#/components/parameters/userIdPath' }]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /reports:
    post:
      operationId: createReport
      tags: [Moderation]
      summary: Report a user, job or thread
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer }
  parameters:
    idPath:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    userIdPath:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    datePath:
      name: date
      in: path
      required: true
      schema: { type: string, format: date }
    monthPath:
      name: month
      in: path
      required: true
      schema: { type: string, pattern: '^[0-9]{4}-(0[1-9]|1[0-2])$' }
    cursorQuery:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    limitQuery:
      name: limit
      in: query
      description: Page size. Defaults to 20.
      schema: { type: integer, format: int32, minimum: 1, maximum: 50 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=50' }
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthenticated
        - invalid_credentials
        - account_suspended
        - email_taken
        - phone_taken
        - not_found
        - method_not_allowed
        - id_conflict
        - version_conflict
        - invalid_transition
        - job_closed
        - job_locked
        - own_job
        - applications_closed
        - already_applied
        - application_declined
        - offer_pending
        - offer_closed
        - performer_unavailable
        - booking_overlap
        - settlement_changed
        - dispute_closed
        - already_rated
        - payment_failed
        - payment_not_held
        - payout_account_rejected
        - plan_limit
        - receipt_invalid
        - receipt_in_use
        - thread_read_only
        - invalid_frame
        - invalid_photo
        - payload_too_large
        - rate_limited
        - provider_unavailable
        - internal_error

    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_small
        - too_large
        - taken
        - underage
        - incorrect
        - expired
        - attempts_exhausted
        - in_past
        - too_far_ahead
        - not_after_start
        - after_start
        - duration_too_long
        - locked

    LimitName: { type: string, enum: [active_applications, open_jobs, saved_venues, standby] }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical description. Clients branch on `code`.
        fields:
          type: object
          description: The cause for each invalid field, keyed by its path, such as `venue.name`.
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
        limitName: { $ref: '#/components/schemas/LimitName' }
        reason:
          type: string
          description: The provider's reason for a declined payment or payout account.

    Role: { type: string, enum: [performer, booker] }

    ActKind:
      type: string
      enum: [musician, singer, band, dj, dancer, comedian, host, crew, other]

    Skill:
      description: The text before the first underscore is the act kind that the skill refines.
      type: string
      enum:
        - musician_drums
        - musician_percussion
        - musician_bass
        - musician_guitar
        - musician_keys
        - musician_sax
        - musician_trumpet
        - musician_violin
        - musician_cello
        - musician_double_bass
        - musician_trombone
        - musician_flute
        - musician_clarinet
        - musician_harp
        - musician_organ
        - musician_accordion
        - musician_bagpipes
        - singer_lead_vocals
        - singer_backing_vocals
        - singer_jazz
        - singer_soul
        - singer_classical
        - singer_musical_theatre
        - singer_choir
        - band_function
        - band_jazz
        - band_ceilidh
        - band_tribute
        - band_acoustic
        - band_brass
        - band_string_quartet
        - dj_club
        - dj_wedding
        - dj_open_format
        - dj_karaoke
        - dancer_commercial
        - dancer_contemporary
        - dancer_ballet
        - dancer_ballroom
        - dancer_street
        - dancer_cabaret
        - comedian_stand_up
        - comedian_compere
        - comedian_improv
        - host_mc
        - host_quiz
        - host_toastmaster
        - host_auctioneer
        - crew_front_of_house
        - crew_monitors
        - crew_lighting
        - crew_stage_management
        - crew_backline
        - crew_video
        - crew_rigging
        - crew_stagehand
        - other_magic
        - other_circus
        - other_drag
        - other_childrens_entertainment

    Plan: { type: string, enum: [free, pro] }

    DistanceUnit: { type: string, enum: [km, miles] }

    PushCategory:
      type: string
      enum: [job_alerts, applications, bookings, messages, payments, reminders]

    JobStatus: { type: string, enum: [open, offered, booked, completed, cancelled, expired] }

    ApplicationStatus: { type: string, enum: [applied, offered, accepted, declined, withdrawn] }

    SettlementType: { type: string, enum: [release, refund] }

    Config:
      description: Whether each capability has a provider.
      type: object
      required: [sms, mail, push, payments, billing]
      properties:
        sms: { type: boolean }
        mail: { type: boolean }
        push: { type: boolean }
        payments: { type: boolean }
        billing: { type: boolean }

    Town:
      type: object
      required: [id, name, county, region, country, lat, lng, timeZone, currency]
      properties:
        id: { type: integer, format: int32 }
        name: { type: string }
        county: { type: string }
        region: { type: string }
        country:
          type: string
          description: ISO 3166-1 alpha-2 code.
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
        currency: { type: string }

    TownList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Town' }

    Country:
      type: object
      required: [code, name, callingCode]
      properties:
        code: { type: string }
        name: { type: string }
        callingCode: { type: integer, format: int32 }

    CountryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Country' }

    SignUpRequest:
      type: object
      required: [displayName, dob, roles, homeLat, homeLng]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=254' }
        password:
          type: string
          minLength: 10
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=10,max=128' }
        signupToken:
          type: string
          minLength: 1
          maxLength: 100
          description: From `/auth/code/verify`. Replaces `email` and `password`.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' }
        displayName:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=80' }
        dob:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { validate: required }
        roles:
          type: array
          items: { $ref: '#/components/schemas/Role' }
          minItems: 1
          maxItems: 2
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=2,unique,dive,enum' }
        actKinds:
          type: array
          items: { $ref: '#/components/schemas/ActKind' }
          maxItems: 9
          uniqueItems: true
          description: A performer needs at least one.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=9,unique,dive,enum' }
        skills:
          type: array
          items: { $ref: '#/components/schemas/Skill' }
          maxItems: 30
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30,unique,dive,enum' }
        homeLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' }
        homeLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' }
        radiusKm:
          type: integer
          format: int32
          minimum: 1
          maximum: 200
          description: Defaults to 25.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }

    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=254' }
        password:
          type: string
          minLength: 1
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=128' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    PhoneCodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=40' }
        country:
          type: string
          maxLength: 8
          description: The country of a number in national format.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=8' }

    CodeDelivery:
      type: object
      required: [phone, formattedPhone, resendInSeconds, expiresInSeconds]
      properties:
        phone:
          type: string
          description: E.164 format.
        formattedPhone:
          type: string
          description: For display, as in +44 7400 123456.
        resendInSeconds: { type: integer, format: int32 }
        expiresInSeconds: { type: integer, format: int32 }

    VerifyPhoneRequest:
      type: object
      required: [phone, code]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=40' }
        country:
          type: string
          maxLength: 8
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=8' }
        code:
          type: string
          minLength: 1
          maxLength: 20
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=20' }

    PhoneVerification:
      description: >-
        `token` and `user` for a known number; otherwise a single-use `signupToken`, valid for 15
        minutes.
      type: object
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        signupToken: { type: string }

    PasswordResetCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=254' }

    ResetPasswordRequest:
      type: object
      required: [email, code, password]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=254' }
        code:
          type: string
          minLength: 1
          maxLength: 20
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=20' }
        password:
          type: string
          minLength: 10
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'min=10,max=128' }

    UserSummary:
      description: What any signed-in user may see of another.
      type: object
      required:
        - id
        - displayName
        - homeTown
        - actKinds
        - skills
        - ratingAvg
        - ratingCount
        - completedBookingCount
        - cancelledBookingCount
        - deleted
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoUrl:
          type: string
          description: A path on this server that requires the session.
        homeTown: { type: string }
        actKinds:
          type: array
          items: { $ref: '#/components/schemas/ActKind' }
        skills:
          type: array
          items: { $ref: '#/components/schemas/Skill' }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer, format: int32 }
        completedBookingCount: { type: integer, format: int32 }
        cancelledBookingCount:
          type: integer
          format: int32
          description: Bookings that this user cancelled in the last 12 months.
        deleted: { type: boolean }

    UserSummaryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }
        nextCursor:
          type: string
          description: Absent on the last page.

    User:
      description: The caller's own account.
      allOf:
        - $ref: '#/components/schemas/UserSummary'
        - type: object
          required:
            - hasPassword
            - dob
            - roles
            - bio
            - recordingUrls
            - homeLat
            - homeLng
            - country
            - timeZone
            - currency
            - radiusKm
            - distanceUnit
            - sharePhone
            - disabledPushCategories
            - onStandby
            - plan
            - createdAt
          properties:
            email: { type: string }
            phone:
              type: string
              description: E.164 format.
            formattedPhone:
              type: string
              description: For display, as in +44 7400 123456.
            hasPassword: { type: boolean }
            dob: { type: string, format: date }
            roles:
              type: array
              items: { $ref: '#/components/schemas/Role' }
            bio: { type: string }
            recordingUrls:
              type: array
              items: { type: string }
            homeLat: { type: number, format: double }
            homeLng: { type: number, format: double }
            country: { type: string }
            timeZone: { type: string }
            currency:
              type: string
              description: The currency of the home country.
            radiusKm: { type: integer, format: int32 }
            distanceUnit: { $ref: '#/components/schemas/DistanceUnit' }
            sharePhone: { type: boolean }
            disabledPushCategories:
              type: array
              items: { $ref: '#/components/schemas/PushCategory' }
            onStandby: { type: boolean }
            standbyUntil: { type: string, format: date-time }
            plan: { $ref: '#/components/schemas/Plan' }
            payoutAccountId: { type: string }
            payoutLastFour: { type: string }
            createdAt: { type: string, format: date-time }

    UpdateUserRequest:
      description: An absent field is unchanged.
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=80' }
        bio:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        recordingUrls:
          type: array
          items: { type: string, minLength: 1, maxLength: 500 }
          maxItems: 5
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5,unique,dive,notblank,max=500' }
        photoId: { type: string, format: uuid }
        roles:
          type: array
          items: { $ref: '#/components/schemas/Role' }
          minItems: 1
          maxItems: 2
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=2,unique,dive,enum' }
        actKinds:
          type: array
          items: { $ref: '#/components/schemas/ActKind' }
          maxItems: 9
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=9,unique,dive,enum' }
        skills:
          type: array
          items: { $ref: '#/components/schemas/Skill' }
          maxItems: 30
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30,unique,dive,enum' }
        homeLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-90,max=90' }
        homeLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-180,max=180' }
        radiusKm:
          type: integer
          format: int32
          minimum: 1
          maximum: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }
        distanceUnit:
          allOf: [{ $ref: '#/components/schemas/DistanceUnit' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        sharePhone: { type: boolean }
        disabledPushCategories:
          type: array
          items: { $ref: '#/components/schemas/PushCategory' }
          maxItems: 6
          uniqueItems: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=6,unique,dive,enum' }

    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=128' }
        newPassword:
          type: string
          minLength: 10
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'min=10,max=128' }

    Money:
      type: object
      required: [amountMinor, currency]
      properties:
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }

    DeletionEffect:
      description: What deleting the account does to one confirmed booking.
      type: object
      required: [bookingId, job, role, feeMinor]
      properties:
        bookingId: { type: string, format: uuid }
        job: { $ref: '#/components/schemas/JobSummary' }
        role: { $ref: '#/components/schemas/Role' }
        feeMinor: { type: integer, format: int64 }
        cancellationSettlement:
          allOf: [{ $ref: '#/components/schemas/SettlementType' }]
          description: Absent when the booking has started and settles normally.

    DeletionPreview:
      type: object
      required:
        - openJobCount
        - activeApplicationCount
        - pendingOfferCount
        - bookings
        - forfeitedPayouts
      properties:
        openJobCount: { type: integer, format: int32 }
        activeApplicationCount: { type: integer, format: int32 }
        pendingOfferCount: { type: integer, format: int32 }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/DeletionEffect' }
        forfeitedPayouts:
          type: array
          items: { $ref: '#/components/schemas/Money' }
          description: >-
            Owed to the caller, and refunded to the bookers unless payout details are added or
            corrected.

    DataExport:
      description: The caller's records, keyed by kind. Omits secrets, and who blocked, reported, saved or queued the caller.
      type: object
      additionalProperties: true

    Profile:
      type: object
      required: [user, roles, bio, recordingUrls, isFavorite, shareUrl, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        roles:
          type: array
          items: { $ref: '#/components/schemas/Role' }
        bio: { type: string }
        recordingUrls:
          type: array
          items: { type: string }
        isFavorite: { type: boolean }
        shareUrl: { type: string }
        createdAt: { type: string, format: date-time }

    PlanLimit:
      type: object
      required: [name, freeLimit, usage]
      properties:
        name: { $ref: '#/components/schemas/LimitName' }
        freeLimit: { type: integer, format: int32 }
        usage: { type: integer, format: int32 }

    PlanStatus:
      type: object
      required: [plan, limits]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        expiresAt: { type: string, format: date-time }
        limits:
          type: array
          items: { $ref: '#/components/schemas/PlanLimit' }

    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 32000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=32000' }

    StandbyRequest:
      type: object
      required: [durationHours]
      properties:
        durationHours:
          type: integer
          format: int32
          minimum: 1
          maximum: 24
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=24' }

    DateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { type: string, format: date }

    Venue:
      type: object
      required:
        - id
        - ownerId
        - name
        - address
        - lat
        - lng
        - town
        - timeZone
        - currency
        - accessNotes
        - defaultBring
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        town: { type: string }
        timeZone: { type: string }
        currency: { type: string }
        accessNotes: { type: string }
        defaultBring: { type: string }

    VenuePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Venue' }
        nextCursor:
          type: string
          description: Absent on the last page.

    VenueRequest:
      type: object
      required: [id, name, address, lat, lng]
      properties:
        id:
          type: string
          format: uuid
          description: When editing, the id in the path.
          x-oapi-codegen-extra-tags: { validate: required }
        name:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=80' }
        address:
          type: string
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=300' }
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' }
        accessNotes:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        defaultBring:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }

    VenueSnapshot:
      description: >-
        `address` and `accessNotes` appear only in a `Job` read by its booker or its booked
        performer.
      type: object
      required: [name, town, lat, lng]
      properties:
        name: { type: string }
        town: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string }
        accessNotes: { type: string }

    JobSummary:
      type: object
      required:
        - id
        - bookerId
        - title
        - actKind
        - venueSnapshot
        - date
        - startTime
        - endTime
        - endsNextDay
        - startsAt
        - endsAt
        - applicationDeadlineAt
        - timeZone
        - timeZoneLabel
        - utcOffsetMinutes
        - feeMinor
        - currency
        - status
        - createdAt
      properties:
        id: { type: string, format: uuid }
        bookerId: { type: string, format: uuid }
        title: { type: string }
        actKind: { $ref: '#/components/schemas/ActKind' }
        skill: { $ref: '#/components/schemas/Skill' }
        venueSnapshot: { $ref: '#/components/schemas/VenueSnapshot' }
        date: { type: string, format: date }
        startTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        endTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        endsNextDay: { type: boolean }
        arrivalTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        applicationDeadlineAt: { type: string, format: date-time }
        timeZone:
          type: string
          description: The venue's IANA zone.
        timeZoneLabel:
          type: string
          description: The zone's abbreviation at the start, such as CDT.
        utcOffsetMinutes:
          type: integer
          format: int32
          description: The zone's offset at the start.
        feeMinor: { type: integer, format: int64 }
        currency: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        distanceKm:
          type: number
          format: double
          description: >-
            From the requested position or the caller's home. Present in the feed and in a `Job`.
        applicationStatus:
          allOf: [{ $ref: '#/components/schemas/ApplicationStatus' }]
          description: Of the caller's application. Present in the feed and in a `Job`.
        createdAt: { type: string, format: date-time }

    JobSummaryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JobSummary' }
        nextCursor:
          type: string
          description: Absent on the last page.

    JobAction:
      description: >-
        `edit` allows every field. `edit_notes` allows notes, bring, dress code and access notes.
      type: string
      enum: [apply, withdraw, edit, edit_notes, cancel, offer, share, duplicate]

    ScheduleConflict: { type: string, enum: [booking, unavailable_date] }

    Job:
      allOf:
        - $ref: '#/components/schemas/JobSummary'
        - type: object
          required:
            - version
            - booker
            - paymentTerms
            - bring
            - notes
            - dressCode
            - applicationDeadlineDate
            - applicationDeadlineTime
            - payoutDate
            - cancellationSettlement
            - shareUrl
            - allowedActions
          properties:
            version: { type: integer, format: int32 }
            booker: { $ref: '#/components/schemas/UserSummary' }
            venueId: { type: string, format: uuid }
            paymentTerms: { type: string }
            bring: { type: string }
            notes: { type: string }
            dressCode: { type: string }
            applicationDeadlineDate: { type: string, format: date }
            applicationDeadlineTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
            payoutDate:
              type: string
              format: date
              description: The venue-local date on which an undisputed fee is released.
            cancellationSettlement:
              allOf: [{ $ref: '#/components/schemas/SettlementType' }]
              description: What happens to a booking's fee if the booker cancels now.
            shareUrl: { type: string }
            allowedActions:
              type: array
              items: { $ref: '#/components/schemas/JobAction' }
            bookedPerformerId:
              type: string
              format: uuid
              description: Present for the booker and the booked performer.
            application:
              allOf: [{ $ref: '#/components/schemas/Application' }]
              description: The caller's own application.
            offerId:
              type: string
              format: uuid
              description: The pending offer, for its two parties.
            bookingId:
              type: string
              format: uuid
              description: >-
                The current booking, or the cancelled one that ended the caller's part in the job.
            bookingFeeMinor:
              type: integer
              format: int64
              description: The fee of the confirmed booking, for its two parties.
            applicantCount:
              type: integer
              format: int32
              description: Active applications. Present for the booker.
            alertedCount:
              type: integer
              format: int32
              description: Performers who were alerted. Present for the booker.
            scheduleConflict:
              allOf: [{ $ref: '#/components/schemas/ScheduleConflict' }]
              description: What the job overlaps in the caller's schedule.

    JobVenueRequest:
      type: object
      required: [name, address, lat, lng]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=80' }
        address:
          type: string
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=300' }
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' }
        accessNotes:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }

    JobRequest:
      type: object
      required: [id, actKind, date, startTime, endTime, feeMinor]
      properties:
        id:
          type: string
          format: uuid
          description: When editing, the id in the path.
          x-oapi-codegen-extra-tags: { validate: required }
        version:
          type: integer
          format: int32
          description: Required when editing. A stale value returns 409.
        venueId:
          type: string
          format: uuid
          description: A saved venue. It supplies the snapshot unless `venue` is also sent.
        venue: { $ref: '#/components/schemas/JobVenueRequest' }
        saveVenue:
          type: boolean
          description: Also saves `venue`, with `bring` as its default. Ignored with `venueId`.
        title:
          type: string
          maxLength: 80
          description: Defaults to the name of the skill or act kind.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=80' }
        actKind:
          allOf: [{ $ref: '#/components/schemas/ActKind' }]
          x-oapi-codegen-extra-tags: { validate: enum }
        skill:
          allOf: [{ $ref: '#/components/schemas/Skill' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { validate: required }
        startTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-oapi-codegen-extra-tags: { validate: localtime }
        endTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-oapi-codegen-extra-tags: { validate: localtime }
        endsNextDay: { type: boolean }
        arrivalTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-oapi-codegen-extra-tags: { validate: 'omitnil,localtime' }
        applicationDeadlineDate:
          type: string
          format: date
          description: With `applicationDeadlineTime`. Defaults to the start.
        applicationDeadlineTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-oapi-codegen-extra-tags: { validate: 'omitnil,localtime' }
        feeMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000000' }
        currency:
          type: string
          maxLength: 8
          description: Defaults to the currency of the venue's country.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=8' }
        paymentTerms:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        bring:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        notes:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        dressCode:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }

    CancelJobRequest:
      type: object
      properties:
        expectedSettlement:
          allOf: [{ $ref: '#/components/schemas/SettlementType' }]
          description: >-
            Required when the job is booked. A mismatch returns 409 `settlement_changed`.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    DeclineReason: { type: string, enum: [booker_declined, job_filled, job_cancelled, job_expired] }

    ApplicationAction: { type: string, enum: [offer, decline, withdraw] }

    Application:
      type: object
      required:
        - id
        - jobId
        - performerId
        - performer
        - message
        - status
        - initiatedBy
        - isFavorite
        - threadId
        - allowedActions
        - createdAt
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        performerId: { type: string, format: uuid }
        performer: { $ref: '#/components/schemas/UserSummary' }
        message: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        initiatedBy: { $ref: '#/components/schemas/Role' }
        latestOfferStatus:
          allOf: [{ $ref: '#/components/schemas/OfferStatus' }]
          description: Of the job's latest offer to this performer.
        isFavorite:
          type: boolean
          description: Whether the caller has saved the performer.
        threadId: { type: string, format: uuid }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/ApplicationAction' }
        createdAt: { type: string, format: date-time }

    ApplicationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Application' }
        nextCursor:
          type: string
          description: Absent on the last page.

    ApplicationRequest:
      type: object
      required: [id]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        message:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }

    Candidate:
      description: A performer who may receive the offer without having applied.
      type: object
      required: [performer, onStandby, isFavorite, isSuggested, allowedActions]
      properties:
        performer: { $ref: '#/components/schemas/UserSummary' }
        onStandby: { type: boolean }
        isFavorite: { type: boolean }
        isSuggested:
          type: boolean
          description: Suggested by a performer who cancelled.
        latestOfferStatus:
          allOf: [{ $ref: '#/components/schemas/OfferStatus' }]
          description: Of the job's latest offer to this performer.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/ApplicationAction' }

    CandidatePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Candidate' }
        nextCursor:
          type: string
          description: Absent on the last page.

    OfferStatus: { type: string, enum: [pending, accepted, declined, expired, cancelled] }

    OfferAction: { type: string, enum: [pay, accept, decline, cancel] }

    PaymentStatus: { type: string, enum: [pending, held, released, refunded, failed] }

    OfferQueueStatus:
      type: string
      enum: [waiting, skipped, pending, accepted, declined, expired, cancelled]

    OfferQueueEntry:
      type: object
      required: [performer, status]
      properties:
        performer: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/OfferQueueStatus' }
        offerId: { type: string, format: uuid }

    Offer:
      type: object
      required:
        - id
        - jobId
        - job
        - performerId
        - performer
        - feeMinor
        - currency
        - status
        - expiresAt
        - bookingId
        - threadId
        - allowedActions
        - createdAt
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        job: { $ref: '#/components/schemas/Job' }
        performerId: { type: string, format: uuid }
        performer: { $ref: '#/components/schemas/UserSummary' }
        feeMinor: { type: integer, format: int64 }
        currency: { type: string }
        status: { $ref: '#/components/schemas/OfferStatus' }
        expiresAt: { type: string, format: date-time }
        bookingId:
          type: string
          format: uuid
          description: Reserved with the offer. The booking exists once an offer is accepted.
        threadId: { type: string, format: uuid }
        paymentStatus:
          allOf: [{ $ref: '#/components/schemas/PaymentStatus' }]
          description: Of the latest payment. Absent before the first attempt.
        paymentFailureReason:
          type: string
          description: Present for the booker.
        queue:
          type: array
          items: { $ref: '#/components/schemas/OfferQueueEntry' }
          description: >-
            The first recipient and each queued performer, in order. Present for the booker of an
            offer queue.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/OfferAction' }
        createdAt: { type: string, format: date-time }

    OfferRequest:
      type: object
      required: [id, performerId, feeMinor, jobVersion]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        performerId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        feeMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000000' }
        jobVersion:
          type: integer
          format: int32
          minimum: 1
          x-oapi-codegen-extra-tags: { validate: min=1 }
        expiresInMinutes:
          type: integer
          format: int32
          description: >-
            One of 15, 30, 60 and 120, the default. An offer never outlasts the job's start.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=15 30 60 120' }
        queuedPerformerIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 5
          uniqueItems: true
          description: >-
            Each receives the paid offer in turn when the previous one is declined or expires.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5,unique' }

    BookingStatus: { type: string, enum: [confirmed, completed, cancelled] }

    BookingAction:
      description: "`cancel` is the performer's action. The booker cancels the job."
      type: string
      enum:
        - cancel
        - mark_en_route
        - open_dispute
        - contest_dispute
        - concede_dispute
        - withdraw_dispute
        - rate

    DisputeStatus: { type: string, enum: [open, contested, refunded, released] }

    DisputeReason: { type: string, enum: [no_show, late, incomplete, other] }

    Dispute:
      type: object
      required: [status, reason, description, response, deadlineAt, createdAt]
      properties:
        status: { $ref: '#/components/schemas/DisputeStatus' }
        reason: { $ref: '#/components/schemas/DisputeReason' }
        description: { type: string }
        response: { type: string }
        deadlineAt:
          type: string
          format: date-time
          description: When an open dispute is refunded or a contested one is released.
        createdAt: { type: string, format: date-time }

    BookingSummary:
      type: object
      required:
        - id
        - jobId
        - jobVersion
        - bookerId
        - performerId
        - feeMinor
        - currency
        - paymentId
        - status
        - startsAt
        - endsAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        jobVersion: { type: integer, format: int32 }
        bookerId: { type: string, format: uuid }
        performerId: { type: string, format: uuid }
        feeMinor: { type: integer, format: int64 }
        currency: { type: string }
        paymentId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BookingStatus' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    BookingSummaryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/BookingSummary' }
        nextCursor:
          type: string
          description: Absent on the last page.

    Booking:
      allOf:
        - $ref: '#/components/schemas/BookingSummary'
        - type: object
          required:
            - job
            - performer
            - role
            - threadId
            - paymentStatus
            - awaitingPayoutAccount
            - allowedActions
          properties:
            job: { $ref: '#/components/schemas/Job' }
            performer: { $ref: '#/components/schemas/UserSummary' }
            role:
              allOf: [{ $ref: '#/components/schemas/Role' }]
              description: The caller's side of the booking.
            threadId: { type: string, format: uuid }
            paymentStatus: { $ref: '#/components/schemas/PaymentStatus' }
            settlementType: { $ref: '#/components/schemas/SettlementType' }
            awaitingPayoutAccount: { type: boolean }
            cancelledBy: { $ref: '#/components/schemas/Role' }
            dispute: { $ref: '#/components/schemas/Dispute' }
            enRouteAt: { type: string, format: date-time }
            contactPhone:
              type: string
              description: >-
                The other party's number, while the booking is confirmed and they share it.
            ratingStars:
              type: integer
              format: int32
              description: The rating that the caller gave.
            allowedActions:
              type: array
              items: { $ref: '#/components/schemas/BookingAction' }

    CancelBookingRequest:
      type: object
      properties:
        suggestedPerformerId:
          type: string
          format: uuid
          description: A replacement from the caller's favorites.

    OpenDisputeRequest:
      type: object
      required: [reason]
      properties:
        reason:
          allOf: [{ $ref: '#/components/schemas/DisputeReason' }]
          x-oapi-codegen-extra-tags: { validate: enum }
        description:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }

    ContestDisputeRequest:
      type: object
      required: [response]
      properties:
        response:
          type: string
          minLength: 1
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' }

    RatingRequest:
      type: object
      required: [id, stars]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        stars:
          type: integer
          format: int32
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=5' }

    Rating:
      type: object
      required: [id, bookingId, fromId, toId, stars]
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        fromId: { type: string, format: uuid }
        toId: { type: string, format: uuid }
        stars: { type: integer, format: int32 }

    ScheduleStatus:
      description: The state of a job from the caller's side. The first five values are active.
      type: string
      enum:
        - offered
        - disputed
        - booked
        - open
        - applied
        - completed
        - declined
        - withdrawn
        - cancelled
        - expired

    ScheduleItem:
      type: object
      required: [job, role, status, feeMinor, applicantCount]
      properties:
        job: { $ref: '#/components/schemas/JobSummary' }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/ScheduleStatus' }
        feeMinor:
          type: integer
          format: int64
          description: The fee of the caller's booking or pending offer; otherwise the posted fee.
        offerId:
          type: string
          format: uuid
          description: The caller's pending offer.
        bookingId: { type: string, format: uuid }
        paymentStatus: { $ref: '#/components/schemas/PaymentStatus' }
        applicantCount:
          type: integer
          format: int32
          description: Active applications. Zero for a performer.
        performerName:
          type: string
          description: For a booker, the name of the performer who has the pending offer or the booking, unless deleted.

    ScheduleItemPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ScheduleItem' }
        nextCursor:
          type: string
          description: Absent on the last page.

    ScheduleItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ScheduleItem' }

    DashboardHighlight:
      description: The soonest open job that has someone to offer it to.
      type: object
      required: [job, applicantCount, standbyCount, performers]
      properties:
        job: { $ref: '#/components/schemas/JobSummary' }
        applicantCount: { type: integer, format: int32 }
        standbyCount: { type: integer, format: int32 }
        performers:
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }
          description: Up to three applicants or candidates.

    Dashboard:
      type: object
      required: [activeJobs, recentJobs]
      properties:
        highlight: { $ref: '#/components/schemas/DashboardHighlight' }
        activeJobs:
          type: array
          items: { $ref: '#/components/schemas/ScheduleItem' }
          description: The soonest 20.
        recentJobs:
          type: array
          items: { $ref: '#/components/schemas/JobSummary' }
          description: Up to five distinct earlier jobs to duplicate.

    PaymentDirection: { type: string, enum: [earned, spent] }

    Payment:
      type: object
      required:
        - id
        - bookingId
        - jobId
        - jobTitle
        - venueName
        - jobDate
        - direction
        - amountMinor
        - currency
        - status
        - providerRef
        - payerName
        - awaitingPayoutAccount
        - disputed
        - createdAt
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        jobTitle: { type: string }
        venueName: { type: string }
        jobDate: { type: string, format: date }
        direction: { $ref: '#/components/schemas/PaymentDirection' }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        settlementType:
          allOf: [{ $ref: '#/components/schemas/SettlementType' }]
          description: >-
            Set once the outcome is decided. `status` follows when the provider confirms.
        providerRef: { type: string }
        failureReason: { type: string }
        payerName: { type: string }
        payeeName:
          type: string
          description: Present once the booking exists.
        payoutDate:
          type: string
          format: date
          description: >-
            The expected date of release, while the fee of a confirmed booking is held undisputed.
        awaitingPayoutAccount: { type: boolean }
        disputed: { type: boolean }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }

    PaymentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        nextCursor:
          type: string
          description: Absent on the last page.

    MonthlyTotal:
      type: object
      required: [month, amountMinor]
      properties:
        month: { type: string, pattern: '^[0-9]{4}-(0[1-9]|1[0-2])$' }
        amountMinor: { type: integer, format: int64 }

    CurrencyTotals:
      type: object
      required: [currency, releasedMinor, heldMinor, months]
      properties:
        currency: { type: string }
        releasedMinor:
          type: integer
          format: int64
          description: Released in `year`.
        heldMinor: { type: integer, format: int64 }
        months:
          type: array
          items: { $ref: '#/components/schemas/MonthlyTotal' }
          description: Released in each of the last six months, oldest first.

    PaymentTotals:
      type: object
      required: [year, earned, spent]
      properties:
        year: { type: integer, format: int32 }
        earned:
          type: array
          items: { $ref: '#/components/schemas/CurrencyTotals' }
        spent:
          type: array
          items: { $ref: '#/components/schemas/CurrencyTotals' }

    PayoutAccountRequest:
      type: object
      required: [id, accountHolder, accountNumber]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        accountHolder:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=80' }
        accountNumber:
          type: string
          minLength: 1
          maxLength: 50
          description: An account number or IBAN.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=50' }
        bankCode:
          type: string
          maxLength: 20
          description: A sort code, routing number or BIC.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=20' }

    ThreadEventType:
      type: string
      enum:
        - application_created
        - application_withdrawn
        - application_declined
        - offer_sent
        - offer_accepted
        - offer_declined
        - offer_expired
        - offer_cancelled
        - booking_cancelled
        - booking_completed
        - job_cancelled
        - job_expired
        - performer_en_route
        - dispute_opened
        - dispute_contested
        - dispute_refunded

    Message:
      type: object
      required: [id, threadId, sequence, senderId, text, sentAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: Increases within the thread.
        senderId: { type: string, format: uuid }
        text: { type: string }
        imageUrl: { type: string }
        imageWidth: { type: integer, format: int32 }
        imageHeight: { type: integer, format: int32 }
        eventType:
          allOf: [{ $ref: '#/components/schemas/ThreadEventType' }]
          description: Present when the message records a transition.
        feeMinor: { type: integer, format: int64 }
        currency: { type: string, description: Of `feeMinor`. }
        sentAt: { type: string, format: date-time }

    MessagePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor:
          type: string
          description: Absent on the last page.

    Thread:
      type: object
      required: [id, jobId, bookerId, performerId, job, peer, feeMinor, unreadCount, readOnly]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        bookerId: { type: string, format: uuid }
        performerId: { type: string, format: uuid }
        job:
          allOf: [{ $ref: '#/components/schemas/JobSummary' }]
          description: When a block hides the job from the caller, `title` is the act's name and `venueSnapshot` has only `town` set.
        peer:
          allOf: [{ $ref: '#/components/schemas/UserSummary' }]
          description: The other member.
        feeMinor:
          type: integer
          format: int64
          description: The fee of the members' booking or pending offer; otherwise the posted fee.
        applicationStatus: { $ref: '#/components/schemas/ApplicationStatus' }
        offerId:
          type: string
          format: uuid
          description: The members' pending offer.
        bookingId: { type: string, format: uuid }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer, format: int32 }
        readOnly:
          type: boolean
          description: True after a block, or while the peer is suspended or deleted.

    ThreadPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor:
          type: string
          description: Absent on the last page.

    ThreadRequest:
      type: object
      required: [jobId, performerId]
      properties:
        jobId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        performerId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }

    ReadThreadRequest:
      type: object
      required: [sequence]
      properties:
        sequence:
          type: integer
          format: int64
          minimum: 0
          x-oapi-codegen-extra-tags: { validate: min=0 }

    Photo:
      type: object
      required: [id, url, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        width: { type: integer, format: int32 }
        height: { type: integer, format: int32 }

    NotificationType:
      type: string
      enum:
        - job_alert
        - favorite_job_alert
        - job_changed
        - job_reopened
        - job_cancelled
        - job_expired
        - job_filled
        - application_received
        - application_withdrawn
        - application_declined
        - offer_received
        - offer_accepted
        - offer_declined
        - offer_expired
        - offer_cancelled
        - offer_queue_advanced
        - offer_queue_exhausted
        - booking_cancelled
        - replacement_suggested
        - booking_reminder
        - performer_en_route
        - rating_requested
        - rating_received
        - dispute_opened
        - dispute_contested
        - dispute_resolved
        - payment_failed
        - payment_released
        - payment_refunded
        - payout_account_required
        - message_received

    NotificationRefType:
      description: >-
        What `refId` identifies. For `applicants` it is a job, and for `payout_account` a payment.
      type: string
      enum: [job, applicants, offer, booking, thread, payment, payout_account]

    Notification:
      type: object
      required: [id, userId, type, refType, refId, jobId, text, detail, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        refType: { $ref: '#/components/schemas/NotificationRefType' }
        refId: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        performerId:
          type: string
          format: uuid
          description: The suggested replacement.
        text: { type: string }
        detail: { type: string }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }

    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor:
          type: string
          description: Absent on the last page.

    UnreadCounts:
      type: object
      required: [notificationCount, messageCount]
      properties:
        notificationCount: { type: integer, format: int32 }
        messageCount: { type: integer, format: int32 }

    DevicePlatform: { type: string, enum: [ios, android] }

    PushTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=1000' }
        platform:
          allOf: [{ $ref: '#/components/schemas/DevicePlatform' }]
          x-oapi-codegen-extra-tags: { validate: enum }

    PushData:
      description: The data payload of a push.
      type: object
      required: [notificationId, userId, refType, refId]
      properties:
        notificationId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        refType: { $ref: '#/components/schemas/NotificationRefType' }
        refId: { type: string, format: uuid }
        performerId: { type: string, format: uuid }

    ReportReason: { type: string, enum: [spam, harassment, scam, inappropriate, underage, other] }

    BlockRequest:
      type: object
      required: [userId]
      properties:
        userId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }

    ReportRequest:
      description: >-
        The snapshot holds the user's profile, and the job or thread where one is named.
      type: object
      required: [id, userId, reason]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        userId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        jobId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        reason:
          allOf: [{ $ref: '#/components/schemas/ReportReason' }]
          x-oapi-codegen-extra-tags: { validate: enum }
        details:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }

    AuthFrame:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [auth] }
        token: { type: string }

    MessageSendFrame:
      description: >-
        Needs `text` or `photoId`. A repeated `id` is acknowledged again and stored once.
      type: object
      required: [type, id, threadId]
      properties:
        type: { type: string, enum: [message.send] }
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        threadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        text:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
        photoId: { type: string, format: uuid }

    PingFrame:
      description: Answered by a `PongFrame`. JavaScript clients cannot send protocol-level pings.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }

    AuthAcceptedFrame:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [auth.accepted] }

    PongFrame:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }

    MessageNewFrame:
      description: Sent to both members. It is the sender's acknowledgement.
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [message.new] }
        message: { $ref: '#/components/schemas/Message' }

    MessageRejectedFrame:
      type: object
      required: [type, error]
      properties:
        type: { type: string, enum: [message.rejected] }
        id:
          type: string
          format: uuid
          description: Absent when the frame had no readable id.
        error: { $ref: '#/components/schemas/Error' }

    NotificationNewFrame:
      type: object
      required: [type, notificationId]
      properties:
        type: { type: string, enum: [notification.new] }
        notificationId: { type: string, format: uuid }

    JobUpdatedFrame:
      description: The job or one of its applications, offers, bookings or payments changed.
      type: object
      required: [type, jobId]
      properties:
        type: { type: string, enum: [job.updated] }
        jobId: { type: string, format: uuid }

    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/AuthFrame'
        - $ref: '#/components/schemas/MessageSendFrame'
        - $ref: '#/components/schemas/PingFrame'

    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/AuthAcceptedFrame'
        - $ref: '#/components/schemas/PongFrame'
        - $ref: '#/components/schemas/MessageNewFrame'
        - $ref: '#/components/schemas/MessageRejectedFrame'
        - $ref: '#/components/schemas/NotificationNewFrame'
        - $ref: '#/components/schemas/JobUpdatedFrame'
