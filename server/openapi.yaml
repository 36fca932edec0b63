openapi: 3.0.3
info:
  title: Adduce server
  version: 1.0.0
  description: |
    Accounts, licences, matter bundles and team sharing for Adduce tablets.

    Every timestamp is an integer number of milliseconds since the Unix epoch.
    Every error is an `Error` object; clients branch on its `code`.
    Status 401 has one meaning: the session token is missing, revoked or expired.
    Any operation can answer 400 `invalid_request`, 413 `request_too_large` or
    500 `internal_error`.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness probe
      security: []
      responses:
        '204':
          description: The process is serving requests.
  /ready:
    get:
      operationId: getReadiness
      summary: Readiness probe
      security: []
      responses:
        '204':
          description: PostgreSQL answers.
        '503':
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a one-time code
      description: |
        The reply is the same whether or not the address has an account. The code
        has six digits, is valid for 10 minutes and replaces any earlier code.

        Errors: 400 `invalid_email`, 429 `too_many_requests`, 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '204':
          description: The code was mailed.
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a one-time code for a session
      description: |
        The first verification of an address creates its account and starts the
        14-day trial. A session expires only after 180 days without a request.

        Errors: 400 `invalid_email`, 403 `invalid_code` (incorrect, used or
        expired), 429 `too_many_attempts` (five incorrect attempts; a new code is
        required), 429 `too_many_requests` (limit per IP address).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session token and close its WebSockets
      responses:
        '204':
          description: The token is revoked.
        default:
          $ref: '#/components/responses/Error'
  /licence:
    get:
      operationId: getLicence
      summary: Get the user's licence
      responses:
        '200':
          $ref: '#/components/responses/Licence'
        default:
          $ref: '#/components/responses/Error'
  /licence/redeem:
    post:
      operationId: redeemLicenceKey
      summary: Take a seat of a firm licence
      description: |
        Idempotent: a user who holds a seat does not take a second one.

        Errors: 404 `invalid_licence_key`, 409 `no_seats_available`,
        410 `licence_key_expired`, 429 `too_many_requests`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemRequest'
      responses:
        '200':
          $ref: '#/components/responses/Licence'
        default:
          $ref: '#/components/responses/Error'
  /matters:
    get:
      operationId: listMatters
      summary: List the matters of which the user is a member, by title
      responses:
        '200':
          description: The user's matters.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatterList'
        default:
          $ref: '#/components/responses/Error'
  /matters/{id}/bundle:
    get:
      operationId: downloadBundle
      summary: Stream the current revision of a matter's bundle
      description: |
        The `ETag` is the bundle's `sha256` in double quotes. A single `Range` is
        honoured unless `If-Range` differs from the `ETag`, in which case the reply
        is 200 with the whole current bundle. Other ranges are ignored.

        Errors: 404 `matter_not_found` (also for a non-member),
        416 `range_not_satisfiable`, 503 `storage_unavailable`.
      parameters:
        - $ref: '#/components/parameters/MatterId'
        - name: Range
          in: header
          schema:
            type: string
          example: bytes=0-1048575
        - name: If-Range
          in: header
          schema:
            type: string
      responses:
        '200':
          description: The whole bundle.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Accept-Ranges:
              required: true
              schema:
                type: string
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        '206':
          description: The requested range.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Content-Range:
              $ref: '#/components/headers/ContentRange'
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        '416':
          description: The range starts at or after the end of the bundle.
          headers:
            Content-Range:
              $ref: '#/components/headers/ContentRange'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        default:
          $ref: '#/components/responses/Error'
  /matters/{id}/sync:
    post:
      operationId: syncMatter
      summary: Send changed records and receive the next page of changes
      description: |
        Each matter numbers its changes with a sync revision, which is unrelated to
        the revision of its bundle. Store the reply's `revision` together with its
        `records`, send it as the next `sinceRevision`, and repeat while `hasMore`.
        Repeating a request changes nothing.

        **Last write wins.** Two versions of a record are compared by these rules,
        in order. Tablets apply the same ones.

        1. A deleted version beats a live one whatever the timestamps, so a deleted
           record never comes back.
        2. The greater `updatedAt` wins.
        3. The greater `payload` wins, compared by UTF-16 code unit (JavaScript's `>`).

        **Clamping.** An `updatedAt` ahead of the server's clock is replaced by the
        server's time (or by the stored `updatedAt` + 1 if that is later). The result
        reports the stored value, which the tablet adopts.

        **Limits.** A request holds at most 200 records and 4 MiB. A payload holds at
        most 256 KiB of UTF-8. A page holds at most 500 records, and ends with the
        record that takes its payloads past 2 MiB.

        Errors: 404 `matter_not_found` (also for a non-member).
      parameters:
        - $ref: '#/components/parameters/MatterId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      responses:
        '200':
          description: One result for each record sent, and a page of changes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
        default:
          $ref: '#/components/responses/Error'
  /matters/{id}/events:
    get:
      operationId: subscribeToMatter
      summary: WebSocket that announces a matter's sync revisions
      description: |
        The client sends one `SocketAuthentication` text message within 10 seconds.
        The server then sends a `RevisionAnnouncement` at once and after changes.
        Sync when its `revision` is greater than the stored one.

        Close codes: 4401, the token is missing, revoked or expired; 4404, the matter
        does not exist or the user is not, or no longer, a member. After any other
        code, reconnect with a back-off.
      security: []
      parameters:
        - $ref: '#/components/parameters/MatterId'
      responses:
        '101':
          description: Switching to the WebSocket protocol.
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    MatterId:
      name: id
      in: path
      required: true
      description: The `matter.id` of the bundle's manifest.
      schema:
        type: string
        format: uuid
  headers:
    ETag:
      required: true
      schema:
        type: string
    ContentRange:
      required: true
      schema:
        type: string
  responses:
    Error:
      description: The request failed. A 429 `too_many_requests` carries `Retry-After`, in seconds.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Licence:
      description: The user's licence.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Licence'
  schemas:
    Timestamp:
      type: integer
      format: int64
      description: Milliseconds since the Unix epoch.
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - not_found
        - unauthorized
        - invalid_email
        - invalid_code
        - too_many_attempts
        - too_many_requests
        - mail_unavailable
        - invalid_licence_key
        - licence_key_expired
        - no_seats_available
        - matter_not_found
        - range_not_satisfiable
        - storage_unavailable
        - database_unavailable
        - internal_error
    EmailAddress:
      type: string
      maxLength: 320
      description: Letter case and surrounding spaces are ignored.
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          type: string
          pattern: '^[0-9]{6}$'
    Session:
      type: object
      required: [token, user, serverTime]
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
        serverTime:
          $ref: '#/components/schemas/Timestamp'
    User:
      type: object
      required: [id, email, licenceType, trialStartedAt, licenceExpiresAt]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        licenceType:
          $ref: '#/components/schemas/LicenceType'
        trialStartedAt:
          $ref: '#/components/schemas/Timestamp'
        licenceExpiresAt:
          $ref: '#/components/schemas/Timestamp'
    LicenceType:
      type: string
      enum: [trial, firm, none]
      description: |
        `firm` while the user holds a seat of an unexpired firm licence, otherwise
        `trial` for 14 days from `trialStartedAt`, otherwise `none`. The add-on is
        bought from the app store and is known only to the tablet.
    Licence:
      type: object
      description: |
        `licenceExpiresAt` is when the user's last entitlement ends or, for `none`,
        when it ended.
      required: [licenceType, trialStartedAt, licenceExpiresAt, serverTime]
      properties:
        licenceType:
          $ref: '#/components/schemas/LicenceType'
        trialStartedAt:
          $ref: '#/components/schemas/Timestamp'
        licenceExpiresAt:
          $ref: '#/components/schemas/Timestamp'
        serverTime:
          $ref: '#/components/schemas/Timestamp'
    RedeemRequest:
      type: object
      required: [key]
      properties:
        key:
          type: string
          maxLength: 100
          description: Letter case, spaces and hyphens are ignored.
          example: 7K2MD-QX4TB-NW6RA-3FHZC
    MatterList:
      type: object
      required: [matters]
      properties:
        matters:
          type: array
          items:
            $ref: '#/components/schemas/Matter'
    Matter:
      type: object
      required:
        [
          id,
          title,
          caseNumber,
          revision,
          sizeBytes,
          sha256,
          encrypted,
          updatedAt,
        ]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        caseNumber:
          type: string
        revision:
          type: integer
          description: The revision of the bundle.
        sizeBytes:
          type: integer
          format: int64
        sha256:
          type: string
          description: Lower-case hexadecimal hash of the bytes as downloaded.
        encrypted:
          type: boolean
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    SyncRequest:
      type: object
      required: [sinceRevision, records]
      properties:
        sinceRevision:
          type: integer
          format: int64
          minimum: 0
          description: The `revision` of the last page stored, or 0.
        records:
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/RecordChange'
    RecordChange:
      type: object
      description: |
        A record as the tablet sends it. The server takes the author from the token.
        A value outside the described range refuses this record only.
      required: [id, kind, updatedAt, deleted]
      properties:
        id:
          type: string
          description: 1 to 128 letters, digits, hyphens, underscores or colons, such as a UUID.
        kind:
          type: string
          description: '`markup` or `note`. It cannot change.'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        deleted:
          type: boolean
        payload:
          type: string
          nullable: true
          description: Opaque to the server. Non-empty unless `deleted`, and then discarded.
    SyncRecord:
      type: object
      required: [id, kind, authorId, authorEmail, updatedAt, deleted, payload]
      properties:
        id:
          type: string
        kind:
          type: string
        authorId:
          type: string
          format: uuid
        authorEmail:
          type: string
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        deleted:
          type: boolean
        payload:
          type: string
          nullable: true
          description: Null exactly when `deleted`.
    SyncResult:
      type: object
      required: [id, status]
      properties:
        id:
          type: string
        status:
          type: string
          enum: [accepted, superseded, refused]
          description: |
            `accepted`: this version is stored, with `updatedAt`.
            `superseded`: the stored version, `record`, wins and replaces the tablet's.
            `refused`: nothing is stored, for the reason in `code`.
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        record:
          $ref: '#/components/schemas/SyncRecord'
        code:
          type: string
          enum: [invalid_record, payload_too_large, not_author]
    SyncResponse:
      type: object
      required: [results, records, revision, hasMore]
      properties:
        results:
          type: array
          description: In the order of the request's `records`.
          items:
            $ref: '#/components/schemas/SyncResult'
        records:
          type: array
          description: |
            The current version of each record that changed after `sinceRevision`,
            the sender's own included, oldest change first.
          items:
            $ref: '#/components/schemas/SyncRecord'
        revision:
          type: integer
          format: int64
        hasMore:
          type: boolean
    SocketAuthentication:
      type: object
      required: [token]
      properties:
        token:
          type: string
    RevisionAnnouncement:
      type: object
      required: [revision]
      properties:
        revision:
          type: integer
          format: int64
