openapi: 3.1.0
info:
  title: Lineset API
  version: 2.0.0
  description: |
    The API of the Lineset phone app and, under `/platform`, of the maker's platform. The server
    validates every request against this file.

    A write from the outbox carries its item id as an idempotency key and returns the install's
    `revision`. A replay does no work and returns the current state. A refusal is evaluated afresh.

    Any operation on an install can fail with 404 `install_not_found` (unknown, or another
    technician's) or 403 `install_reassigned`. A write can also fail with 409 `install_read_only`
    or `step_not_editable`.

    The office can move an install that has not started to a newer template. A write to such an
    install can carry the header `Template-Version`, with the version that it was made on, and the
    install then returns to that version. An install that `getBundle` has returned never moves,
    because the 1.0.0 app uses that operation and does not send the header.

    Socket.IO is served on the same origin, with the handshake `auth: { token: accessToken }`. It
    sends `install:status` `{ id, status, reviewComment }` and `question:reply`
    `{ id, status, reply }` to the technician's account, and `install:check-ins` `{ id }` when a
    device of an unfinished install checks in.

    An operation under `/platform` takes an API key. It can fail with 401 `api_key_invalid`, with 429
    `rate_limited` and a `Retry-After` header, and, if it writes, with 403 `api_key_read_only`.
servers:
  - url: /
security:
  - accessToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness. Does not use the database.
      security: []
      responses:
        '204': { description: The process is running. }
    head:
      operationId: headHealth
      summary: The phone's reachability probe.
      security: []
      responses:
        '204': { description: The process is running. }

  /ready:
    get:
      operationId: getReadiness
      summary: Readiness. Fails with 503 `not_ready`.
      security: []
      responses:
        '204': { description: The database and the media directory are usable. }
        default: { $ref: '#/components/responses/Error' }

  /auth/authorize:
    parameters:
      - { name: response_type, in: query, required: true, schema: { type: string, enum: [code] } }
      - {
          name: client_id,
          in: query,
          required: true,
          schema: { type: string, enum: [lineset-app] },
        }
      - name: redirect_uri
        in: query
        required: true
        description: One of the server's REDIRECT_URIS.
        schema: { type: string }
      - {
          name: code_challenge,
          in: query,
          required: true,
          schema: { type: string, pattern: '^[\w-]{43}$' },
        }
      - {
          name: code_challenge_method,
          in: query,
          required: true,
          schema: { type: string, enum: [S256] },
        }
      - { name: state, in: query, schema: { type: string, maxLength: 512 } }
      - name: ui_locales
        in: query
        description: The page's language, `en` or `es`. The default is the browser's.
        schema: { type: string }
      - name: theme
        in: query
        description: The default is the system's.
        schema: { type: string, enum: [light, dark] }
    get:
      operationId: getSignInPage
      summary: The sign-in page of the authorization code flow with PKCE. Sets no cookie.
      security: []
      responses:
        default: { $ref: '#/components/responses/SignInPage' }
    post:
      operationId: submitSignInPage
      summary: Verifies the credentials. Rate limited.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string }
                password: { type: string }
      responses:
        '303': { description: Redirects to `redirect_uri` with `code` and `state`. }
        default: { $ref: '#/components/responses/SignInPage' }

  /auth/session:
    post:
      operationId: createSession
      summary: Exchanges a one-time code. Fails with 400 `invalid_grant` or 403 `no_installer_access`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. Fails with 401 `invalid_refresh_token`.
      description: A token is valid until its successor is used, and always yields the same successor.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The next tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: endSession
      summary: Revokes the refresh token's chain.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: The chain no longer exists. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getTechnician
      summary: The signed-in technician.
      responses:
        '200':
          description: The technician.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Technician' }
        default: { $ref: '#/components/responses/Error' }

  /installs:
    get:
      operationId: listInstalls
      summary: The technician's installs. An approved one is listed for 30 days.
      parameters:
        - name: includeCancelled
          in: query
          description: Also list the installs that were cancelled in the last 30 days.
          schema: { type: boolean, default: false }
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The installs, by scheduled date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallList' }
        '304':
          description: The content, apart from `serverTime`, still has the ETag in If-None-Match.
          headers:
            Server-Time:
              description: The current value of `serverTime`.
              schema: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/bundle:
    get:
      operationId: getBundle
      summary: Everything that the phone needs for an install, except the guide.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The bundle. Its ETag is the quoted revision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bundle' }
        '304': { description: The revision is unchanged. }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/bundle-difference:
    post:
      operationId: getBundleDifference
      summary: What a phone needs to turn the bundle that it has into the current one.
      description: >-
        A read, whose input is too long for a URL. Drop the parts in `staleDigests`, and add
        `newParts`: the result is exactly the body of `getBundle`.
      parameters:
        - $ref: '#/components/parameters/InstallId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [digests]
              properties:
                digests:
                  type: array
                  description: The digest of each part that the phone has. Empty for a first download.
                  items: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The difference.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BundleDifference' }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/status:
    get:
      operationId: getInstallStatus
      summary: The install's review status.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallState' }
        '304': { description: The content still has the ETag in If-None-Match. }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/check-ins:
    get:
      operationId: getInstallCheckIns
      summary: The latest check-in of each commissioned device. A check-in raises no revision.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The check-ins.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallCheckIns' }
        '304':
          description: The content, apart from `checkedAt`, still has the ETag in If-None-Match.
          headers:
            Server-Time:
              description: The current value of `checkedAt`.
              schema: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/submit:
    post:
      operationId: submitInstall
      summary: Starts the review. Fails with 422 `uploads_missing`, `signature_replaced` or `submit_conditions_unmet`.
      description: >-
        With `reviewedAt`, it fails with 409 `submit_outdated` if the install has a later review, and
        a rejection is final: the same Idempotency-Key never starts a review afterwards, and fails
        with 409 `submit_already_rejected` once the conditions hold.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitRequest' }
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallState' }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/flags/{flagId}/messages:
    post:
      operationId: replyToFlag
      summary: Answers a flag in words. The bundle lists the reply in the flag's `messages`.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - { name: flagId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, text, createdAt]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                text: { type: string, pattern: '^[^\u0000]*$', description: 1 to 1000 characters. }
                createdAt: { $ref: '#/components/schemas/Instant' }
                authorId: { $ref: '#/components/schemas/AuthorId' }
      responses:
        '200':
          description: The install's revision.
          content:
            application/json:
              schema:
                type: object
                required: [revision]
                properties:
                  revision: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/devices/{deviceId}:
    parameters:
      - $ref: '#/components/parameters/InstallId'
      - { name: deviceId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      - $ref: '#/components/parameters/IdempotencyKey'
    put:
      operationId: saveDevice
      summary: Adds or renames a device. Labels are merged as answers are.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRequest' }
      responses:
        '200':
          description: The current device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceResult' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDevice
      summary: Deletes a device that a technician added, with its answers and photos.
      responses:
        '200':
          description: The device no longer exists and can't be created again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Error' }

  /installs/{id}/incidents/{incidentId}:
    put:
      operationId: saveIncident
      summary: Records, edits or withdraws something that went wrong on a visit.
      description: |
        Only `reason`, `note` and `isWithdrawn` can change. Edits are ordered by `version`, as an
        answer's are, and a withdrawal is final. A new `not_installed` releases the device's
        serial. A `replacement` marks `previousSerial` as faulty; send the new serial as an answer.
        Fails with 422 `incident_invalid`, whose `details.fields` do not fit the kind.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - {
            name: incidentId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentRequest' }
      responses:
        '200':
          description: The incident is stored, or its device no longer exists.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Error' }

  /outbox/answers:
    post:
      operationId: saveAnswers
      summary: Saves answers. Of two concurrent edits the later wins, and the other is a conflict.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswersRequest' }
      responses:
        '200':
          description: One result for each item, in the request's order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnswersResult' }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}/commission:
    post:
      operationId: commissionDevice
      summary: Binds a serial of the registry to the device.
      description: |
        A 422 is a result, with `details.serial` and `details.revision`. `serial_unknown`,
        `serial_wrong_type`, `serial_faulty`, `serial_already_bound` and `device_incomplete` set the device to
        `failed`. `serial_changed` and `device_not_installed` leave it as it is.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommissionRequest' }
      responses:
        '200':
          description: The current device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceResult' }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      summary: Uploads a photo, an attachment or a signature, as JPEG or PNG of up to 10 MB and 50 megapixels.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaRequest' }
      responses:
        '200':
          description: What became of the upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaResult' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    parameters:
      - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
    get:
      operationId: downloadMedia
      summary: A photo or a signature.
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMedia
      summary: Deletes a photo or a signature, even one that has not arrived yet.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The media no longer exists and can't be uploaded again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}/name:
    put:
      operationId: nameSignature
      summary: Gives a stored signature its name, from a phone that does not have its file.
      description: Fails with 404 `media_not_found`, or 409 `signature_name_locked`.
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureNameRequest' }
      responses:
        '200':
          description: The name is stored, or the signature was deleted or replaced.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaResult' }
        default: { $ref: '#/components/responses/Error' }

  /guide:
    get:
      operationId: getGuide
      summary: The newest guide. Fails with 404 `guide_not_found` until one is published.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The guide. Its ETag is the quoted version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        '304': { description: The version is unchanged. }
        default: { $ref: '#/components/responses/Error' }

  /guide/images/{key}:
    get:
      operationId: downloadGuideImage
      summary: An image of the guide.
      parameters:
        - {
            name: key,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/GuideImageKey' },
          }
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }

  /assistant/ask:
    post:
      operationId: askAssistant
      summary: Answers from the guide. With no answer, the question is escalated.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AskRequest' }
      responses:
        '200':
          description: The answer and the stored question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AskResult' }
        default: { $ref: '#/components/responses/Error' }

  /questions/{questionId}/messages:
    post:
      operationId: sendMessage
      summary: Adds a message to a question's conversation, or closes it.
      description: >-
        A message makes the question open again. A closing message before any reply withdraws the
        question, whose status becomes `answered`.
      parameters:
        - {
            name: questionId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageRequest' }
      responses:
        '200':
          description: The current question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionResult' }
        default: { $ref: '#/components/responses/Error' }

  /questions/{questionId}/read:
    put:
      operationId: markReplyRead
      summary: Records that the account has seen the reply of `repliedAt`.
      parameters:
        - {
            name: questionId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadState' }
      responses:
        '200':
          description: The request, which was applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadState' }
        default: { $ref: '#/components/responses/Error' }

  /questions:
    get:
      operationId: listQuestions
      summary: The 500 newest escalated questions of the account's installs, or asked by it.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The questions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionList' }
        '304': { description: The content still has the ETag in If-None-Match. }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: escalateQuestion
      summary: Sends a question to the install team. The id can be that of an earlier ask.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionRequest' }
      responses:
        '200':
          description: The current question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionResult' }
        default: { $ref: '#/components/responses/Error' }

  /platform/changes:
    get:
      operationId: listChanges
      summary: The change feed. Fails with 410 `cursor_expired` after a restore.
      security: [{ apiKey: [] }]
      parameters:
        - name: cursor
          in: query
          description: From the previous page. Without it, the feed is read from its start.
          schema: { type: string, pattern: '^\d{1,15}-[0-9a-f]{24}$' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 100 }
      responses:
        '200':
          description: The next changes, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Error' }

  /platform/serials:
    post:
      operationId: saveSerials
      summary: Registers shipped serials, by the rules of the file import. Safe to repeat.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SerialBatch' }
      responses:
        '200':
          description: A result for each item, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SerialResults' }
        default: { $ref: '#/components/responses/Error' }

  /platform/check-ins:
    post:
      operationId: saveCheckIns
      summary: Stores the latest check-in of each device. Safe to repeat.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInBatch' }
      responses:
        '200':
          description: A result for each item, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResults' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    apiKey: { type: http, scheme: bearer, description: An admin creates it in the back office. }

  parameters:
    InstallId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: The id of the outbox item.
      schema: { $ref: '#/components/schemas/Id' }
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string } }

  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Image:
      description: The image.
      content:
        image/*:
          schema: { type: string, format: binary }
    SignInPage:
      description: The form, with the reason when the request is refused.
      content:
        text/html:
          schema: { type: string }

  schemas:
    Id:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    # The `text` pattern excludes what PostgreSQL can't store: NUL and unpaired surrogates.
    StepId: { type: string, minLength: 1, maxLength: 200, pattern: &text '^[^\x00\p{Cs}]*$' }
    Instant:
      type: string
      description: ISO 8601 in UTC, to the millisecond.
      format: date-time
      pattern: '^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{3})?Z$'
    MediaKey:
      type: string
      description: The install's id and the media's id, joined by an underscore.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    GuideImageKey:
      type: string
      description: The SHA-256 of the content, with an extension.
      pattern: '^[0-9a-f]{64}\.(png|jpg|jpeg)$'
    EquipmentType:
      type: string
      enum: [gateway, controller, thermostat, refrigeration_unit, temp_sensor]
    InstallStatus:
      type: string
      enum: [assigned, in_progress, submitted, approved, returned]
    QuestionKind: { type: string, enum: [question, cannot_install] }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable. src/errors.js lists every code. }
        message: { type: string, description: Fit to show to a technician. }
        details:
          { type: object, additionalProperties: true, description: The message's parameters. }

    RevisionToken:
      type: string
      description: Random for each revision. Unlike `revision`, it never repeats after a restore.
    VersionVector:
      type: object
      description: By writer id, the counter of that phone's last edit that the author had seen.
      minProperties: 1
      maxProperties: 100
      patternProperties:
        '^[0-9a-z]{1,32}$': { type: integer, minimum: 0, maximum: 9007199254740991 }
      additionalProperties: false
    Version:
      description: An edit replaces the edits that its version includes; without one, every earlier edit.
      anyOf: [{ $ref: '#/components/schemas/VersionVector' }, { type: 'null' }]
    AuthorId:
      description: Null when unknown. A request that names another account is stored with null.
      anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
    AnswerConflicts:
      type: array
      description: The concurrent edits that lost. A request has them only when it resends lost work.
      maxItems: 100
      items:
        type: object
        required: [value, updatedAt, version]
        properties:
          value: { $ref: '#/components/schemas/AnswerValue' }
          updatedAt: { $ref: '#/components/schemas/Instant' }
          version: { $ref: '#/components/schemas/VersionVector' }
          authorId: { $ref: '#/components/schemas/AuthorId' }
    IncidentConflicts:
      type: array
      description: The concurrent edits that lost. A request has them only when it resends lost work.
      maxItems: 100
      items:
        type: object
        required: [reason, note, isWithdrawn, updatedAt, version]
        properties:
          reason: { type: [string, 'null'] }
          note: { type: string, pattern: *text }
          isWithdrawn: { type: boolean }
          updatedAt: { $ref: '#/components/schemas/Instant' }
          version: { $ref: '#/components/schemas/Version' }
          authorId: { $ref: '#/components/schemas/AuthorId' }
    LabelConflicts:
      type: array
      description: The concurrent edits that lost. A request has them only when it resends lost work.
      maxItems: 100
      items:
        type: object
        required: [label, updatedAt, version]
        properties:
          label: { type: string, minLength: 1, maxLength: 80, pattern: *text }
          updatedAt: { $ref: '#/components/schemas/Instant' }
          version: { $ref: '#/components/schemas/VersionVector' }
          authorId: { $ref: '#/components/schemas/AuthorId' }

    Technician:
      type: object
      required: [id, displayName, email, role, orgId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        email: { type: string }
        role: { type: string, enum: [technician] }
        orgId: { type: string }

    Site:
      type: object
      required: [id, name, addressLine, city, contactName, contactPhone, accessNotes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        addressLine: { type: string }
        city: { type: string }
        state: { type: [string, 'null'] }
        postalCode: { type: [string, 'null'] }
        storeNumber: { type: [string, 'null'] }
        contactName: { type: string }
        contactPhone: { type: [string, 'null'] }
        accessNotes: { type: [string, 'null'] }

    Install:
      type: object
      required:
        [
          id,
          siteId,
          site,
          technicianId,
          scheduledDate,
          status,
          templateVersion,
          reviewComment,
          reviewedAt,
          revision,
          deviceCount,
          flagCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        site: { $ref: '#/components/schemas/Site' }
        technicianId: { $ref: '#/components/schemas/Id' }
        scheduledDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/InstallStatus' }
        templateVersion: { type: integer }
        reviewComment: { type: [string, 'null'] }
        reviewedAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        revision: { type: integer }
        earlyDeparture:
          description: Set while the technician has left early and has not resumed.
          anyOf: [{ $ref: '#/components/schemas/Incident' }, { type: 'null' }]
        deviceCount: { type: integer }
        flagCount: { type: integer, description: The number of open return flags. }
        cancellation:
          type: [object, 'null']
          description: >-
            Set while the office has cancelled the install, which keeps its status. Answers, devices
            and media are still accepted. Commissioning and submit fail with install_cancelled.
          required: [reason, at]
          properties:
            reason: { type: string }
            at: { $ref: '#/components/schemas/Instant' }
        revisionToken: { $ref: '#/components/schemas/RevisionToken' }

    StepTemplate:
      type: object
      required:
        [
          id,
          equipmentType,
          order,
          kind,
          prompt,
          label,
          hint,
          required,
          guideSectionId,
          showWhen,
          pattern,
          formatHint,
          isSerial,
          min,
          max,
          unit,
          minPhotos,
          options,
          isFunctionalCheck,
          terminals,
          wiringRules,
        ]
      properties:
        id: { $ref: '#/components/schemas/StepId' }
        equipmentType: { $ref: '#/components/schemas/EquipmentType' }
        order: { type: integer }
        kind: { type: string, enum: [identifier, wiring, setpoint, photo, choice, note] }
        prompt: { type: string }
        label: { type: string, description: A short name for the read-back. }
        hint: { type: [string, 'null'] }
        required: { type: boolean }
        guideSectionId: { type: [string, 'null'] }
        showWhen: { anyOf: [{ $ref: '#/components/schemas/StepCondition' }, { type: 'null' }] }
        pattern: { type: [string, 'null'] }
        formatHint: { type: [string, 'null'] }
        isSerial: { type: boolean }
        min: { type: [number, 'null'] }
        max: { type: [number, 'null'] }
        unit: { type: [string, 'null'] }
        standardValue: { type: [number, 'null'], description: Of a setpoint in its unit. }
        isDifference:
          type: boolean
          description: The setpoint is a temperature difference, which converts with no offset.
        gapRule: { anyOf: [{ $ref: '#/components/schemas/GapRule' }, { type: 'null' }] }
        minPhotos: { type: [integer, 'null'] }
        examplePhoto: { anyOf: [{ $ref: '#/components/schemas/GuideImage' }, { type: 'null' }] }
        options: { type: [array, 'null'], items: { type: string } }
        isFunctionalCheck: { type: boolean }
        outcomes:
          description: Of a check, by option. Without it, no answer counts as passed.
          type: [object, 'null']
          additionalProperties: { type: string, enum: [passed, problem, not_tested] }
        troubleshootingSectionId: { type: [string, 'null'] }
        terminals: { type: array, items: { $ref: '#/components/schemas/Terminal' } }
        wiringRules: { type: array, items: { $ref: '#/components/schemas/WiringRule' } }
        translations:
          description: By language, and then by the step's own text. Answers are never translated.
          type: [object, 'null']
          additionalProperties: { type: object, additionalProperties: { type: string } }

    StepCondition:
      type: object
      required: [stepId, options]
      properties:
        stepId: { $ref: '#/components/schemas/StepId' }
        options: { type: array, items: { type: string } }

    Terminal:
      type: object
      required: [id, description, required, usualColor]
      properties:
        id: { type: string }
        description: { type: string }
        required: { type: boolean }
        usualColor: { type: [string, 'null'] }

    GapRule:
      type: object
      description: Warns when a setpoint is less than `minGap`, in its step's unit, above that of `stepId`.
      required: [stepId, minGap, message, guideSectionId]
      properties:
        stepId: { $ref: '#/components/schemas/StepId' }
        minGap: { type: number }
        message: { type: string }
        guideSectionId: { type: [string, 'null'] }

    WiringRule:
      type: object
      required: [terminal, needs, message, guideSectionId]
      properties:
        terminal: { type: string }
        needs: { type: string }
        message: { type: string }
        guideSectionId: { type: [string, 'null'] }

    Device:
      type: object
      required:
        [
          id,
          installId,
          equipmentType,
          label,
          origin,
          createdAt,
          updatedAt,
          serial,
          commissionState,
          commissionError,
          commissionErrorCode,
          commissionAttemptedAt,
          platformDeviceId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        equipmentType: { $ref: '#/components/schemas/EquipmentType' }
        label: { type: string }
        origin: { type: string, enum: [office, technician] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        serial: { type: [string, 'null'], description: The bound serial. }
        commissionState: { type: string, enum: [not_started, commissioned, failed] }
        commissionError: { type: [string, 'null'] }
        commissionErrorCode: { type: [string, 'null'] }
        serialHolder:
          type: [object, 'null']
          description: With `serial_already_bound`, the device that has the serial, if it is on one of the technician's own sites.
          required: [deviceLabel, siteName]
          properties: { deviceLabel: { type: string }, siteName: { type: string } }
        commissionAttemptedAt:
          { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        platformDeviceId: { type: [string, 'null'] }
        serialReleasedAt:
          description: When the office released the serial of this approved install. The device stays as it was approved.
          type: [string, 'null']
          format: date-time
        commissionResetAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        conflicts: { $ref: '#/components/schemas/LabelConflicts' }

    AnswerValue:
      description: Text for an identifier, a choice or a note. Null for a deleted answer.
      anyOf:
        - { type: [string, 'null'] }
        - { type: array, items: { $ref: '#/components/schemas/WirePair' } }
        - { $ref: '#/components/schemas/Setpoint' }

    WirePair:
      type: object
      additionalProperties: false
      required: [terminal, color]
      properties:
        terminal: { type: string }
        color: { type: [string, 'null'] }

    Setpoint:
      type: object
      additionalProperties: false
      required: [text, unit]
      properties:
        text: { type: string }
        unit: { type: string }

    Answer:
      type: object
      required: [deviceId, stepId, value, updatedAt]
      properties:
        deviceId: { $ref: '#/components/schemas/Id' }
        stepId: { $ref: '#/components/schemas/StepId' }
        value: { $ref: '#/components/schemas/AnswerValue' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        conflicts: { $ref: '#/components/schemas/AnswerConflicts' }

    IsDamaged:
      type: boolean
      description: The server's file is missing or incomplete. Uploading the same image under the same id repairs it.

    Photo:
      type: object
      required: [id, deviceId, stepId, remoteKey, bytes, takenAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceId: { $ref: '#/components/schemas/Id' }
        stepId: { $ref: '#/components/schemas/StepId' }
        remoteKey: { $ref: '#/components/schemas/MediaKey' }
        bytes: { type: integer }
        isDamaged: { $ref: '#/components/schemas/IsDamaged' }
        takenAt: { $ref: '#/components/schemas/Instant' }
        authorId: { $ref: '#/components/schemas/AuthorId' }

    Attachment:
      type: object
      description: A photo of an incident or a message.
      required: [id, ownerId, remoteKey, bytes, takenAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        remoteKey: { $ref: '#/components/schemas/MediaKey' }
        bytes: { type: integer }
        isDamaged: { type: boolean }
        takenAt: { $ref: '#/components/schemas/Instant' }

    IncidentRequest:
      type: object
      required: [kind, recordedAt]
      properties:
        kind: { type: string, enum: [finding, not_installed, replacement, early_departure] }
        deviceId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }] }
        stepId:
          description: The check whose answer a finding describes.
          anyOf: [{ $ref: '#/components/schemas/StepId' }, { type: 'null' }]
        reason:
          type: [string, 'null']
          description: |
            finding: null, on_arrival, not_on_arrival or unknown.
            not_installed: damaged, missing, incompatible, unsafe or other.
            replacement: dead, damaged, wrong_readings, no_connection or other.
            early_departure: another_day, no_access or nobody_to_sign.
        note:
          type: string
          pattern: *text
          description: |
            Up to 4000 characters. Required for an early departure, the reason `other`, and a finding
            with no `stepId`.
        previousSerial: { type: [string, 'null'], maxLength: 512, pattern: *text }
        serial: { type: [string, 'null'], maxLength: 512, pattern: *text }
        isWithdrawn: { type: boolean }
        recordedAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        conflicts: { $ref: '#/components/schemas/IncidentConflicts' }

    Incident:
      allOf:
        - $ref: '#/components/schemas/IncidentRequest'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }

    ReadBackDevice:
      type: object
      additionalProperties: false
      required: [deviceId, label, equipmentType, items]
      properties:
        deviceId: { $ref: '#/components/schemas/Id' }
        label: { type: string, pattern: *text }
        equipmentType:
          description: Null, with an empty label and the nil UUID, in the entry of the site's own findings.
          anyOf: [{ $ref: '#/components/schemas/EquipmentType' }, { type: 'null' }]
        items: { type: array, items: { $ref: '#/components/schemas/ReadBackItem' } }
        exceptions: { type: array, items: { $ref: '#/components/schemas/ReadBackException' } }

    ReadBackException:
      type: object
      additionalProperties: false
      required: [key, type, reason, text]
      properties:
        key: { type: string, pattern: *text }
        type: { type: string, enum: [finding, not_installed, not_tested, unrated] }
        reason: { type: [string, 'null'], pattern: *text }
        text: { type: string, pattern: *text }

    ReadBackItem:
      type: object
      additionalProperties: false
      required: [stepId, label, text]
      properties:
        stepId: { $ref: '#/components/schemas/StepId' }
        label: { type: string, pattern: *text }
        text: { type: [string, 'null'], pattern: *text }

    Signature:
      type: object
      required: [id, installId, managerName, remoteKey, signedAt, updatedAt, readBack]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        managerName: { type: string }
        isDamaged: { $ref: '#/components/schemas/IsDamaged' }
        remoteKey: { $ref: '#/components/schemas/MediaKey' }
        signedAt: { $ref: '#/components/schemas/Instant' }
        timeZone: { type: [string, 'null'], description: As in MediaRequest. }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        readBack: { type: array, items: { $ref: '#/components/schemas/ReadBackDevice' } }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }

    Flag:
      type: object
      required: [id, deviceId, stepId, comment, kind, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceId: { $ref: '#/components/schemas/Id' }
        stepId: { $ref: '#/components/schemas/StepId' }
        comment: { type: string }
        kind: { type: string, enum: [return, advice] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        spanishComment:
          { type: [string, 'null'], description: The comment, if a saved reason has it in Spanish. }
        rings: { $ref: '#/components/schemas/MessageRings' }
        messages:
          type: array
          description: The technician's replies.
          items: { $ref: '#/components/schemas/Message' }
        flaggedState:
          type: [object, 'null']
          description: The step's answer and photos when it was flagged.
          required: [value, photoIds]
          properties:
            value: { $ref: '#/components/schemas/AnswerValue' }
            photoIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
            notInstalledIds:
              type: array
              description: The incidents that left the device out. Absent means none.
              items: { $ref: '#/components/schemas/Id' }

    HistoryEvent:
      type: object
      required: [id, type, at, actorName, detail]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type:
          type: string
          enum:
            [
              assigned,
              reassigned,
              rescheduled,
              started,
              signed,
              submitted,
              returned,
              approved,
              device_removed,
              device_not_installed,
              device_reinstated,
              unit_replaced,
              left_early,
              resumed,
            ]
        at: { $ref: '#/components/schemas/Instant' }
        actorName: { type: [string, 'null'] }
        detail: { type: [string, 'null'] }

    Bundle:
      type: object
      required:
        [
          install,
          steps,
          devices,
          answers,
          photos,
          incidents,
          attachments,
          signature,
          flags,
          history,
          guideVersion,
        ]
      properties:
        install: { $ref: '#/components/schemas/Install' }
        steps: { type: array, items: { $ref: '#/components/schemas/StepTemplate' } }
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
        answers: { type: array, items: { $ref: '#/components/schemas/Answer' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        incidents: { type: array, items: { $ref: '#/components/schemas/Incident' } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        signature: { anyOf: [{ $ref: '#/components/schemas/Signature' }, { type: 'null' }] }
        flags: { type: array, items: { $ref: '#/components/schemas/Flag' } }
        clearances:
          type: array
          description: The devices that a reviewer marked as looking good, and that are unchanged since.
          items:
            type: object
            required: [deviceId, reviewerName, clearedAt]
            properties:
              deviceId: { $ref: '#/components/schemas/Id' }
              reviewerName: { type: string }
              clearedAt: { $ref: '#/components/schemas/Instant' }
        history: { type: array, items: { $ref: '#/components/schemas/HistoryEvent' } }
        guideVersion: { type: [integer, 'null'] }
        conflictingSignatures: { type: array, items: { $ref: '#/components/schemas/Signature' } }
        removed:
          type: object
          description: The devices that the office removed, with the work on them.
          required: [devices, answers, photos]
          properties:
            devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
            answers: { type: array, items: { $ref: '#/components/schemas/Answer' } }
            photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        deletedDeviceIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        deletedMediaIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        closedFlags:
          type: array
          description: The flags that `flags` omits, because they are closed or their device was removed.
          items:
            type: object
            required: [id, deviceId, stepId, messages]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              deviceId: { $ref: '#/components/schemas/Id' }
              stepId: { $ref: '#/components/schemas/StepId' }
              messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        authors:
          type: array
          description: The current and the former assignees.
          items:
            type: object
            required: [id, displayName]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              displayName: { type: string }

    BundleDifference:
      type: object
      required: [newParts, staleDigests]
      properties:
        newParts:
          type: array
          items:
            type: object
            required: [field, key, digest, content]
            properties:
              field: { type: string, description: A property of Bundle. }
              key:
                type: [string, 'null']
                description: >-
                  Null when `content` is the field's whole value. Otherwise the field is a list: join
                  the `content` of its parts in ASCII order of their keys.
              digest: { type: string }
              content: {}
        staleDigests: { type: array, items: { type: string } }

    GuideSection:
      type: object
      required: [id, title, chapter, body, imageKeys, version]
      properties:
        id: { type: string }
        title: { type: string }
        chapter: { type: string }
        body: { type: string, description: Markdown. }
        imageKeys: { type: array, items: { $ref: '#/components/schemas/GuideImageKey' } }
        version: { type: integer }
        equipmentTypes:
          type: array
          description: The equipment that it is about; empty for a general section.
          items: { $ref: '#/components/schemas/EquipmentType' }
        chapterEquipmentTypes:
          type: array
          description: The default `equipmentTypes` of every section in its chapter.
          items: { $ref: '#/components/schemas/EquipmentType' }
        examples:
          type: array
          description: Questions that its passages answer. They are indexed, and never shown.
          items:
            type: object
            required: [passage, questions]
            properties:
              passage: { type: string, description: An excerpt that identifies the passage. }
              questions: { type: array, items: { type: string } }

    GuideImage:
      type: object
      required: [key, bytes, width, height]
      properties:
        key: { $ref: '#/components/schemas/GuideImageKey' }
        bytes: { type: integer }
        width: { type: integer }
        height: { type: integer }

    Guide:
      type: object
      required: [version, sections, images]
      properties:
        version: { type: integer }
        sections: { type: array, items: { $ref: '#/components/schemas/GuideSection' } }
        images: { type: array, items: { $ref: '#/components/schemas/GuideImage' } }

    Question:
      type: object
      required:
        [
          id,
          installId,
          deviceId,
          stepId,
          kind,
          text,
          answer,
          citations,
          escalated,
          status,
          reply,
          repliedAt,
          createdAt,
          closedAt,
          updatedAt,
          readRepliedAt,
          authorId,
          authorName,
          photoIds,
          rings,
          messages,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        deviceId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }] }
        stepId: { anyOf: [{ $ref: '#/components/schemas/StepId' }, { type: 'null' }] }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        text: { type: string }
        answer: { type: [string, 'null'] }
        citations: { type: array, items: { type: string }, description: Guide section ids. }
        escalated: { type: boolean }
        status: { type: string, enum: [answered, open, replied] }
        reply: { type: [string, 'null'], description: The text of the team's latest message. }
        repliedAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        closedAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        readRepliedAt:
          description: The `repliedAt` of the last reply that this account has seen.
          anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }]
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        photoIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        rings: { type: array, items: { $ref: '#/components/schemas/Ring' } }
        messages:
          {
            type: array,
            items: { $ref: '#/components/schemas/Message' },
            description: Oldest first.,
          }

    Message:
      type: object
      required:
        [id, authorId, authorName, isFromTeam, text, photoIds, rings, quote, isClosing, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authorId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }] }
        authorName: { type: [string, 'null'] }
        isFromTeam: { type: boolean }
        text: { type: string }
        photoIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        rings: { type: array, items: { $ref: '#/components/schemas/Ring' } }
        quote: { anyOf: [{ $ref: '#/components/schemas/Quote' }, { type: 'null' }] }
        isClosing: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }

    Ring:
      type: object
      description: A spot of a photo, as fractions of the upright image from its top left corner.
      required: [mediaId, x, y]
      additionalProperties: false
      properties:
        mediaId: { $ref: '#/components/schemas/Id' }
        x: { type: number, minimum: 0, maximum: 1 }
        y: { type: number, minimum: 0, maximum: 1 }

    Quote:
      type: object
      description: A passage of the guide, as it read when it was quoted.
      required: [sectionId, title, text]
      properties:
        sectionId: { type: string }
        title: { type: string }
        text: { type: string }

    MessagePhotoIds:
      type: array
      description: Attachments whose `ownerId` is this id, or other photos of the install.
      maxItems: 6
      uniqueItems: true
      items: { $ref: '#/components/schemas/Id' }

    MessageRings: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/Ring' } }

    MessageRequest:
      type: object
      required: [id, installId, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        text:
          type: string
          pattern: *text
          description: Up to 1000 characters. It may be empty with a photo, or when closing.
        photoIds: { $ref: '#/components/schemas/MessagePhotoIds' }
        rings: { $ref: '#/components/schemas/MessageRings' }
        isClosing: { type: boolean }
        repliedAt:
          description: Of a closing, the time of the reply that it follows. The question takes it if a restore has lost its replies.
          allOf: [{ $ref: '#/components/schemas/Instant' }]
        createdAt: { $ref: '#/components/schemas/Instant' }

    ReadState:
      type: object
      required: [installId, repliedAt]
      properties:
        installId: { $ref: '#/components/schemas/Id' }
        repliedAt: { $ref: '#/components/schemas/Instant' }

    SessionRequest:
      type: object
      required: [code, codeVerifier, redirectUri]
      properties:
        code: { type: string, maxLength: 512 }
        codeVerifier: { type: string, pattern: '^[\w.~-]{43,128}$' }
        redirectUri: { type: string, maxLength: 2048 }

    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 512 }

    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: 'A JWT with sub, role and exp.' }
        refreshToken: { type: string }

    Session:
      type: object
      required: [accessToken, refreshToken, technician]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        technician: { $ref: '#/components/schemas/Technician' }

    InstallList:
      type: object
      required: [installs, guideVersion]
      properties:
        installs: { type: array, items: { $ref: '#/components/schemas/Install' } }
        guideVersion: { type: [integer, 'null'] }
        serverTime: { $ref: '#/components/schemas/Instant' }
        restoredAt:
          type: string
          format: date-time
          description: The server's first start on this copy of the database. A restore changes it.

    InstallState:
      type: object
      required: [id, status, reviewComment, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/InstallStatus' }
        reviewComment: { type: [string, 'null'] }
        revision: { type: integer }
        revisionToken: { $ref: '#/components/schemas/RevisionToken' }
        isCancelled: { type: boolean }
        queuePosition:
          type: [object, 'null']
          description: Set by getInstallStatus while the install awaits review. It changes no revision.
          required: [reviewerName, aheadCount]
          properties:
            reviewerName:
              { type: [string, 'null'], description: A reviewer who has the install open. }
            aheadCount: { type: integer, description: The installs before it in the review queue. }

    SubmitRequest:
      type: object
      required: [photoIds, signatureId]
      properties:
        photoIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/Id' },
            description: The photos that the phone holds.,
          }
        signatureId: { $ref: '#/components/schemas/Id' }
        reviewedAt:
          description: The install's `reviewedAt` when Submit was tapped, which is null before its first review.
          anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }]

    WriteResult:
      type: object
      required: [revision]
      properties:
        revision: { type: integer }

    DeviceRequest:
      type: object
      required: [equipmentType, label, createdAt, updatedAt]
      properties:
        equipmentType: { $ref: '#/components/schemas/EquipmentType' }
        label: { type: string, minLength: 1, maxLength: 80, pattern: *text }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        conflicts: { $ref: '#/components/schemas/LabelConflicts' }

    DeviceResult:
      type: object
      required: [revision, device]
      properties:
        revision: { type: integer }
        device:
          description: Null when the device was deleted, or removed by the office.
          anyOf: [{ $ref: '#/components/schemas/Device' }, { type: 'null' }]

    AnswerItem:
      type: object
      required: [itemId, deviceId, stepId, value, updatedAt]
      properties:
        itemId: { $ref: '#/components/schemas/Id' }
        deviceId: { $ref: '#/components/schemas/Id' }
        stepId: { $ref: '#/components/schemas/StepId' }
        value: { $ref: '#/components/schemas/AnswerValue' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        authorId: { $ref: '#/components/schemas/AuthorId' }
        conflicts: { $ref: '#/components/schemas/AnswerConflicts' }

    AnswersRequest:
      type: object
      required: [installId, items]
      properties:
        installId: { $ref: '#/components/schemas/Id' }
        items:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: { $ref: '#/components/schemas/AnswerItem' },
          }

    AnswerResult:
      type: object
      required: [itemId, outcome]
      properties:
        itemId: { $ref: '#/components/schemas/Id' }
        outcome:
          type: string
          enum: [applied, superseded, refused]
          description: |
            `superseded` comes with the current `answer`, and `refused` with an `error`. A replay
            and an item of a deleted device are `applied`.
        answer: { $ref: '#/components/schemas/Answer' }
        error: { $ref: '#/components/schemas/Error' }

    AnswersResult:
      type: object
      required: [revision, results]
      properties:
        revision: { type: integer }
        results: { type: array, items: { $ref: '#/components/schemas/AnswerResult' } }

    CommissionRequest:
      type: object
      required: [installId, serial]
      properties:
        installId: { $ref: '#/components/schemas/Id' }
        serial: { type: string, minLength: 1, maxLength: 512, pattern: *text }

    MediaRequest:
      type: object
      required: [installId, mediaId, kind, file]
      properties:
        installId: { $ref: '#/components/schemas/Id' }
        mediaId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [photo, signature, attachment] }
        ownerId: { $ref: '#/components/schemas/Id' }
        file: { type: string, format: binary }
        deviceId: { $ref: '#/components/schemas/Id' }
        stepId: { $ref: '#/components/schemas/StepId' }
        takenAt: { $ref: '#/components/schemas/Instant' }
        managerName:
          description: Once a signature has a name of 2 characters or more, another name for the same `mediaId` fails with 409 `signature_name_locked`.
          type: string
          maxLength: 80
          pattern: *text
        signedAt: { $ref: '#/components/schemas/Instant' }
        timeZone:
          description: Of a signature, the phone's IANA time zone, such as `America/Los_Angeles`. The handover report uses it, or UTC when it is absent or unknown.
          type: string
          maxLength: 64
        updatedAt: { $ref: '#/components/schemas/Instant' }
        readBack:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReadBackDevice' },
            description: Sent as JSON text.,
          }
        version:
          type: object
          description: Of a signature. Sent as JSON text.
          allOf: [{ $ref: '#/components/schemas/VersionVector' }]
        authorId: { type: string, maxLength: 36, description: As AuthorId; empty when unknown. }
      if: { properties: { kind: { const: signature } } }
      then: { required: [managerName, signedAt, updatedAt, readBack] }
      else:
        if: { properties: { kind: { const: attachment } } }
        then: { required: [ownerId, takenAt] }
        else: { required: [deviceId, stepId, takenAt] }

    SignatureNameRequest:
      type: object
      required: [managerName, updatedAt]
      additionalProperties: false
      properties:
        managerName: { type: string, maxLength: 80, pattern: *text }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }

    MediaResult:
      type: object
      required: [revision, remoteKey, outcome]
      properties:
        revision: { type: integer }
        remoteKey: { $ref: '#/components/schemas/MediaKey' }
        outcome:
          type: string
          enum: [applied, superseded, deleted]
          description: |
            `superseded`: another signature replaced it or won over it. `deleted`: the media or its
            device was deleted.

    AskRequest:
      type: object
      required: [installId, text]
      properties:
        questionId: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        deviceId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }] }
        stepId: { anyOf: [{ $ref: '#/components/schemas/StepId' }, { type: 'null' }] }
        equipmentType:
          description: Defaults to that of the device, or of the step.
          allOf: [{ $ref: '#/components/schemas/EquipmentType' }]
        text: { $ref: '#/components/schemas/QuestionText' }

    QuestionText: { type: string, pattern: *text, description: 1 to 1000 characters. }

    Passage:
      type: object
      required: [sectionId, passageIndex]
      properties:
        sectionId: { type: string }
        passageIndex: { type: integer }

    AskResult:
      type: object
      required: [answer, citations, passages, quotes, equipmentTypes, suggestions, question]
      properties:
        answer: { type: [string, 'null'] }
        citations: { type: array, items: { type: string } }
        passages: { type: array, items: { $ref: '#/components/schemas/Passage' } }
        quotes:
          {
            type: array,
            items: { $ref: '#/components/schemas/Quote' },
            description: One for each citation.,
          }
        equipmentTypes:
          type: array
          description: The equipment that the answer is about; empty when it is general.
          items: { $ref: '#/components/schemas/EquipmentType' }
        suggestions:
          type: array
          description: With no answer, the ids of up to three closest sections.
          items: { type: string }
        question: { $ref: '#/components/schemas/Question' }

    QuestionRequest:
      type: object
      required: [id, installId, kind, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        installId: { $ref: '#/components/schemas/Id' }
        deviceId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }] }
        stepId: { anyOf: [{ $ref: '#/components/schemas/StepId' }, { type: 'null' }] }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        text: { $ref: '#/components/schemas/QuestionText' }
        answer:
          type: [string, 'null']
          pattern: *text
          description: What the assistant on the phone answered.
        citations: { type: array, maxItems: 10, items: { type: string, pattern: *text } }
        photoIds: { $ref: '#/components/schemas/MessagePhotoIds' }
        rings: { $ref: '#/components/schemas/MessageRings' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    QuestionResult:
      type: object
      required: [revision, question]
      properties:
        revision: { type: integer }
        question: { $ref: '#/components/schemas/Question' }

    QuestionList:
      type: object
      required: [questions, withdrawnQuestions]
      properties:
        withdrawnQuestions: { type: array, items: { $ref: '#/components/schemas/Question' } }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }

    Reading:
      type: object
      required: [name, value, unit]
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 40, pattern: *text }
        value: { type: number, minimum: -1000000000, maximum: 1000000000 }
        unit:
          type: string
          description: The app converts between `°C` and `°F`, and shows any other unit as it is.
          maxLength: 16
          pattern: *text
    InstallCheckIns:
      type: object
      required: [isConnected, checkedAt, checkIns]
      properties:
        isConnected:
          type: boolean
          description: Whether a key that has sent check-ins is in use. If not, `checkIns` is empty.
        checkedAt: { $ref: '#/components/schemas/Instant' }
        checkIns:
          type: array
          items:
            type: object
            required: [platformDeviceId, heardAt, readings]
            properties:
              platformDeviceId: { type: string }
              heardAt: { $ref: '#/components/schemas/Instant' }
              readings: { type: array, items: { $ref: '#/components/schemas/Reading' } }
    CheckInBatch:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 500
          items:
            type: object
            required: [serial, heardAt]
            properties:
              serial: { type: string, maxLength: 512, pattern: *text }
              heardAt: { type: string, maxLength: 64, description: ISO 8601 with `Z` or an offset. }
              readings:
                type: array
                description: The app shows the first.
                maxItems: 8
                items: { $ref: '#/components/schemas/Reading' }
    CheckInResults:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items:
            type: object
            required: [serial, outcome]
            properties:
              serial: { type: string, description: As it was sent. }
              outcome:
                type: string
                description: Only `stored` changes anything.
                enum:
                  [
                    stored,
                    unchanged,
                    outdated,
                    future_time,
                    invalid_time,
                    unknown_serial,
                    not_commissioned,
                  ]
    SerialBatch:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 500
          items:
            type: object
            required: [serial, equipmentType]
            properties:
              serial: { type: string, pattern: *text }
              equipmentType:
                type: string
                description: An EquipmentType, or another name that the file import accepts.
                pattern: *text
              model: { type: [string, 'null'], pattern: *text }
    SerialResults:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items:
            type: object
            required: [serial, outcome]
            properties:
              serial: { type: string, description: As it was sent. }
              outcome: { type: string, enum: [added, updated, unchanged, rejected] }
              message: { type: string, description: 'Why it was rejected, or a warning.' }

    PlatformSite:
      type: object
      required: [id, name, storeNumber, addressLine, city, state, postalCode]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        storeNumber: { type: [string, 'null'] }
        addressLine: { type: string }
        city: { type: string }
        state: { type: [string, 'null'] }
        postalCode: { type: [string, 'null'] }
    PlatformDevice:
      type: object
      description: The whole device at the time of the change. For a release, its last state.
      required:
        [
          id,
          platformDeviceId,
          serial,
          replacedSerial,
          equipmentType,
          label,
          commissionedAt,
          installId,
          site,
          wiring,
          setpoints,
        ]
      properties:
        id: { type: string, description: The device in its install. A replacement keeps it. }
        platformDeviceId: { type: string, description: New at each commissioning. }
        serial: { type: string }
        replacedSerial:
          { type: [string, 'null'], description: The faulty unit that this one replaced. }
        equipmentType: { $ref: '#/components/schemas/EquipmentType' }
        label: { type: string }
        commissionedAt: { type: [string, 'null'], format: date-time }
        installId: { $ref: '#/components/schemas/Id' }
        site: { $ref: '#/components/schemas/PlatformSite' }
        wiring:
          type: array
          items:
            type: object
            required: [stepId, terminal, color]
            properties:
              stepId: { type: string }
              terminal: { type: string }
              color: { type: string }
        setpoints:
          type: array
          description: Those with a valid answer, in the unit that the technician used.
          items:
            type: object
            required: [stepId, label, value, unit, isDifference]
            properties:
              stepId: { type: string }
              label: { type: string }
              value: { type: number }
              unit: { type: string }
              isDifference:
                { type: boolean, description: If so it converts with no 32-degree offset. }
    Change:
      type: object
      description: Has `device` or `install`, as its type says.
      required: [id, type, occurredAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type:
          type: string
          enum:
            [
              device.commissioned,
              device.changed,
              device.replaced,
              device.released,
              install.approved,
            ]
        occurredAt: { $ref: '#/components/schemas/Instant' }
        device: { $ref: '#/components/schemas/PlatformDevice' }
        install:
          type: object
          required: [id, site, platformDeviceIds]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            site: { $ref: '#/components/schemas/PlatformSite' }
            platformDeviceIds: { type: array, items: { type: string } }
    ChangePage:
      type: object
      required: [changes, cursor, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        cursor: { type: string, description: Opaque. Store it once the changes are applied. }
        hasMore: { type: boolean }
