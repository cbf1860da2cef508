openapi: 3.0.3
info:
  title: Awning API
  version: 1.0.0
  description: |
    Amounts are integer minor units, and quantities are integer thousandths. Text lengths count
    Unicode code points. An optional property is omitted, never null. Every failure has the
    `Error` shape.
security:
  - bearerAuth: []

paths:
  /health/live:
    get:
      operationId: checkLiveness
      security: []
      responses:
        '204': {description: The process is running.}
  /health/ready:
    get:
      operationId: checkReadiness
      security: []
      responses:
        '204': {description: PostgreSQL answers.}
        default: {$ref: '#/components/responses/Failure'}

  /auth/login:
    post:
      operationId: login
      summary: Mails a sign-in code, or exchanges that code for a token.
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/LoginRequest'}}}
      responses:
        '200':
          description: The code was correct.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        '202': {description: A code was mailed.}
        default: {$ref: '#/components/responses/Failure'}
  /auth/renew:
    post:
      operationId: renewToken
      summary: Returns a token that lasts another 30 days.
      responses:
        '200':
          description: The new token and the current account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Failure'}
  /auth/pin-reset:
    post:
      operationId: resetPin
      summary: Mails a code to the owner, or checks that code. A wrong code is a 403.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PinResetRequest'}}}
      responses:
        '202': {description: A code was mailed.}
        '204': {description: The code was correct.}
        default: {$ref: '#/components/responses/Failure'}

  /store:
    post:
      operationId: createStore
      summary: Creates the store with its owner and positions. A repeat changes nothing.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StoreSetup'}}}
      responses:
        '200':
          description: The account, which now has a store.
          content: {application/json: {schema: {$ref: '#/components/schemas/Account'}}}
        default: {$ref: '#/components/responses/Failure'}

  /sync/push:
    post:
      operationId: pushRows
      summary: Applies Outbox rows in order, and answers each one.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PushRequest'}}}
      responses:
        '200':
          description: One result for each row, in the order of the request.
          content: {application/json: {schema: {$ref: '#/components/schemas/PushResponse'}}}
        default: {$ref: '#/components/responses/Failure'}
  /sync/pull:
    get:
      operationId: pullChanges
      summary: Returns the records changed after a revision, from one snapshot.
      parameters:
        - {name: since, in: query, required: true, schema: {$ref: '#/components/schemas/Revision'}}
        - {name: syncEpoch, in: query, required: true, schema: {type: string, maxLength: 100}}
        - {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 500}}
        - name: baselineRevision
          in: query
          description: |
            The value that the phone's first pull returned. Orders and receivables that were closed
            before the window are left out up to this revision, since the phone never saw them open.
          schema: {$ref: '#/components/schemas/Revision'}
      responses:
        '200':
          description: A page of at most `limit` records and about 500 KB.
          content: {application/json: {schema: {$ref: '#/components/schemas/PullResponse'}}}
        default: {$ref: '#/components/responses/Failure'}
  /sync/lookup:
    post:
      operationId: lookUpRecords
      summary: Returns the current version of every record, of any kind, that has one of the ids.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/LookupRequest'}}}
      responses:
        '200':
          description: The records that exist, and always the store.
          content: {application/json: {schema: {$ref: '#/components/schemas/Changes'}}}
        default: {$ref: '#/components/responses/Failure'}
  /sync/socket:
    get:
      operationId: openSocket
      summary: A WebSocket that announces revisions.
      description: |
        The client offers the subprotocols `awning` and its token, and the server selects `awning`.
        The server sends an `Announcement` on connection, after each change, and at least every
        25 seconds. It closes the socket when the device is signed out or the token expires.
      responses:
        '101': {description: Switching protocols.}
        default: {$ref: '#/components/responses/Failure'}

  /photos/{photoId}:
    parameters:
      - {name: photoId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    put:
      operationId: uploadPhoto
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Photo'}}}
      responses:
        '204': {description: The photo is stored.}
        default: {$ref: '#/components/responses/Failure'}
    get:
      operationId: downloadPhoto
      responses:
        '200':
          description: The photo.
          content: {application/json: {schema: {$ref: '#/components/schemas/Photo'}}}
        default: {$ref: '#/components/responses/Failure'}

  /products/{productId}/movements:
    get:
      operationId: listStockMovements
      parameters:
        - {name: productId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 movements, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovementPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /sales:
    get:
      operationId: listSales
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - {name: method, in: query, schema: {$ref: '#/components/schemas/PaymentMethod'}}
        - name: search
          in: query
          description: An order number (`12`, `B-12`), or part of a customer or order name.
          schema: {type: string, maxLength: 80}
        - {name: isPaidTwice, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 sales, newest first by business date, then time.
          content: {application/json: {schema: {$ref: '#/components/schemas/SalePage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /receivables:
    get:
      operationId: listClosedReceivables
      parameters:
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 receivables with a `closedDate` up to `to`, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReceivablePage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /deletion-logs:
    get:
      operationId: listDeletionLogs
      parameters:
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 entries with a `businessDate` up to `to`, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/DeletionLogPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /exports/transactions:
    get:
      operationId: exportTransactions
      summary: One row for each transaction. Over 31 days needs PRO; the maximum is 5 years.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
  /reports/sales:
    get:
      operationId: getSalesReport
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The totals of the range.
          content: {application/json: {schema: {$ref: '#/components/schemas/SalesReport'}}}
        default: {$ref: '#/components/responses/Failure'}
  /reports/sales.pdf:
    get:
      operationId: renderSalesReport
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - {name: previousFrom, in: query, required: true, schema: {$ref: '#/components/schemas/BusinessDate'}}
        - {name: previousTo, in: query, required: true, schema: {$ref: '#/components/schemas/BusinessDate'}}
        - {name: language, in: query, required: true, schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200':
          description: The report of the range, beside the previous period.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: '#/components/responses/Failure'}

  /referrals/claim:
    post:
      operationId: claimReferral
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReferralClaim'}}}
      responses:
        '200':
          description: The account with its extended `proUntil`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Account'}}}
        default: {$ref: '#/components/responses/Failure'}
  /feedback:
    post:
      operationId: sendFeedback
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Feedback'}}}
      responses:
        '204': {description: The message is stored. A repeated id changes nothing.}
        default: {$ref: '#/components/responses/Failure'}
  /devices:
    get:
      operationId: listDevices
      responses:
        '200':
          description: The signed-in devices.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Device'}}
        default: {$ref: '#/components/responses/Failure'}
  /devices/{deviceId}:
    delete:
      operationId: signOutDevice
      parameters:
        - {name: deviceId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
      responses:
        '204': {description: The device's tokens are revoked and its socket is closed.}
        default: {$ref: '#/components/responses/Failure'}
  /account/deletion:
    post:
      operationId: requestAccountDeletion
      summary: Signs every device out, and schedules the purge for 7 days later.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AccountDeletion'}}}
      responses:
        '204': {description: The purge is scheduled.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: cancelAccountDeletion
      summary: The only call open to a token that was issued while deletion is pending.
      responses:
        '200':
          description: The restored account.
          content: {application/json: {schema: {$ref: '#/components/schemas/Account'}}}
        default: {$ref: '#/components/responses/Failure'}

  /menu-previews:
    post:
      operationId: previewMenu
      summary: Reads a menu file or a pasted list in the store's currency. It stores nothing.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MenuSource'}}}
      responses:
        '200':
          description: What was read.
          content: {application/json: {schema: {$ref: '#/components/schemas/MenuPreview'}}}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    From: {name: from, in: query, required: true, schema: {$ref: '#/components/schemas/BusinessDate'}}
    To: {name: to, in: query, required: true, schema: {$ref: '#/components/schemas/BusinessDate'}}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 200}

  responses:
    Failure:
      description: The request failed.
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}

  schemas:
    # Values

    Id: {type: string, format: uuid}
    Timestamp: {type: string, format: date-time}
    BusinessDate: {type: string, pattern: '^\d{4}-\d{2}-\d{2}$', description: A calendar date.}
    UtcOffsetMinutes: {type: integer, minimum: -840, maximum: 840}
    Revision: {type: integer, format: int64, minimum: 0}
    Price: {type: integer, format: int64, minimum: 0, maximum: 900000000}
    Amount: {type: integer, format: int64, minimum: 0, maximum: 10000000000000}
    Total: {type: integer, format: int64, description: A sum of amounts or quantities.}
    Name: {type: string, minLength: 1, maxLength: 80}
    Note: {type: string, maxLength: 500}
    Language: {type: string, enum: [en, id]}
    PaymentMethod: {type: string, enum: [cash, transfer, ewallet, receivable]}
    UnitType: {type: string, enum: [piece, weight, length, width]}
    UnitLabel: {type: string, enum: [pcs, kg, g, m, cm]}

    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: For developers. The app translates `code`.}
        syncEpoch: {type: string, description: Present with `sync_epoch_changed`.}
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - expired_code
        - unauthorized
        - deletion_pending
        - account_deleted
        - store_required
        - store_name_mismatch
        - pro_required
        - range_too_long
        - not_found
        - sync_epoch_changed
        - referral_unknown
        - referral_own
        - referral_already_claimed
        - payload_too_large
        - unsupported_encoding
        - rate_limited
        - mail_unavailable
        - unavailable
        - internal

    # Accounts

    LoginRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
        language: {$ref: '#/components/schemas/Language'}
        code: {type: string, maxLength: 20}
        deviceId:
          $ref: '#/components/schemas/Id'
        deviceName: {type: string, maxLength: 80}
      description: |
        `deviceId` is required with `code`. It is created once per installation, so a phone that
        signs in again keeps its letter.
    PinResetRequest:
      type: object
      properties:
        language: {$ref: '#/components/schemas/Language'}
        code: {type: string, maxLength: 20}
    Session:
      type: object
      required: [token, syncEpoch, account]
      properties:
        token: {type: string}
        syncEpoch: {type: string}
        account: {$ref: '#/components/schemas/Account'}
    Account:
      type: object
      description: What only the server can change, as seen by one device.
      required: [userId, email, referralCode, hasClaimedReferral, hasStore, deviceId, deviceLetter, deviceCount]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        email: {type: string}
        referralCode: {type: string}
        hasClaimedReferral: {type: boolean}
        proUntil: {$ref: '#/components/schemas/Timestamp'}
        purgeAt: {$ref: '#/components/schemas/Timestamp'}
        hasStore: {type: boolean}
        deviceId: {$ref: '#/components/schemas/Id'}
        deviceLetter: {type: string, description: 'A to Z, then AA. A letter is never reused.'}
        deviceCount: {type: integer, description: How many devices have ever signed in.}
    Device:
      type: object
      required: [id, name, letter, signedInAt, lastSeenAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        letter: {type: string}
        signedInAt: {$ref: '#/components/schemas/Timestamp'}
        lastSeenAt: {$ref: '#/components/schemas/Timestamp'}
    StoreSetup:
      type: object
      required: [store, owner, positions]
      properties:
        store: {$ref: '#/components/schemas/Store'}
        owner: {$ref: '#/components/schemas/Employee'}
        positions: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/Position'}}
    ReferralClaim:
      type: object
      required: [code]
      properties:
        code: {type: string, maxLength: 40}
    Feedback:
      type: object
      required: [id, category, message]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        category: {type: string, enum: [criticism, suggestion, bug]}
        message: {type: string, minLength: 10, maxLength: 1000}
    AccountDeletion:
      type: object
      required: [storeName]
      properties:
        storeName: {type: string, maxLength: 200, description: Compared without case or outer spaces.}
    Photo:
      type: object
      required: [contentType, base64]
      properties:
        contentType: {type: string, enum: [image/jpeg, image/png]}
        base64: {type: string, format: byte, description: 'At most 500,000 bytes once decoded.'}

    # Store, staff and catalog. The last write wins by `updatedAt`, and a deletion is final.

    Store:
      type: object
      description: The currency, its exponent and the locale are locked after the first product, order, sale or cash entry.
      required: [name, receiptFooter, currency, currencyExponent, locale, dayStartHour, tracksPreparation, updatedAt]
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        receiptFooter: {$ref: '#/components/schemas/Note'}
        currency: {type: string, pattern: '^[A-Z]{3}$'}
        currencyExponent: {type: integer, minimum: 0, maximum: 3}
        locale: {type: string, minLength: 2, maxLength: 35}
        dayStartHour: {type: integer, minimum: 0, maximum: 23}
        tracksPreparation: {type: boolean, description: New orders are in progress until marked ready.}
        qrPhotoId: {$ref: '#/components/schemas/Id'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Position:
      type: object
      required: [id, name, canSell, canEditProducts, canEditStock, canViewReports, canDelete, canManageEmployees, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        canSell: {type: boolean}
        canEditProducts: {type: boolean}
        canEditStock: {type: boolean}
        canViewReports: {type: boolean}
        canDelete: {type: boolean}
        canManageEmployees: {type: boolean}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {$ref: '#/components/schemas/Timestamp'}
    Employee:
      type: object
      description: A push cannot change `isOwner` or deactivate the owner, who has no position.
      required: [id, name, isOwner, isActive, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        positionId: {$ref: '#/components/schemas/Id'}
        pinHash: {type: string, maxLength: 200}
        isOwner: {type: boolean}
        isActive: {type: boolean}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Category:
      type: object
      required: [id, name, sort, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        sort: {type: integer, minimum: 0, maximum: 1000000}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {$ref: '#/components/schemas/Timestamp'}
    ModifierGroup:
      type: object
      required: [id, name, allowsMultiple, options, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        allowsMultiple: {type: boolean}
        options: {type: array, minItems: 1, maxItems: 50, items: {$ref: '#/components/schemas/ModifierOption'}}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {$ref: '#/components/schemas/Timestamp'}
    ModifierOption:
      type: object
      required: [id, name, price]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        price: {$ref: '#/components/schemas/Price'}
    Product:
      type: object
      description: An id that names a deleted category or modifier group is ignored by readers.
      required: [id, name, price, unitType, unitLabel, tracksStock, lowStockThousandths, isSoldOut, variants, modifierGroupIds, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        categoryId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        photoId: {$ref: '#/components/schemas/Id'}
        icon: {type: string, maxLength: 40}
        tint: {type: string, maxLength: 20}
        price: {$ref: '#/components/schemas/Price'}
        cost: {$ref: '#/components/schemas/Price'}
        unitType: {$ref: '#/components/schemas/UnitType'}
        unitLabel: {$ref: '#/components/schemas/UnitLabel'}
        tracksStock: {type: boolean}
        lowStockThousandths: {type: integer, format: int64, minimum: 0, maximum: 999999999000}
        isSoldOut: {type: boolean}
        variants: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/Variant'}}
        modifierGroupIds: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/Id'}}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {$ref: '#/components/schemas/Timestamp'}
    Variant:
      type: object
      required: [id, name, priceDelta, tracksStock]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        priceDelta: {type: integer, format: int64, minimum: -900000000, maximum: 900000000}
        tracksStock: {type: boolean, description: The variant has a stock level of its own.}

    # Stock

    StockLevel:
      type: object
      description: The `id` is that of the variant when it has its own stock, or else the product.
      required: [id, quantityThousandths]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        quantityThousandths: {$ref: '#/components/schemas/Total'}
    StockMovement:
      type: object
      description: The reasons `sale` and `void` are written by the server, and cannot be pushed.
      required: [id, productId, deltaThousandths, reason, employeeId, at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        productId: {$ref: '#/components/schemas/Id'}
        variantId: {$ref: '#/components/schemas/Id'}
        deltaThousandths: {type: integer, format: int64, minimum: -1999999998000, maximum: 1999999998000}
        reason: {type: string, enum: [sale, restock, waste, correction, void]}
        saleId: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        at: {$ref: '#/components/schemas/Timestamp'}

    # Orders and sales

    Line:
      type: object
      description: |
        A snapshot of what was sold. A custom amount has no `productId`. `unitPrice` includes the
        variant and the modifiers. A line without a `unitLabel` counts whole pieces.
      required: [id, name, unitPrice, quantityThousandths, lineTotal]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        productId: {$ref: '#/components/schemas/Id'}
        variantId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        variantName: {$ref: '#/components/schemas/Name'}
        modifierNames: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/Name'}}
        note: {$ref: '#/components/schemas/Note'}
        unitLabel: {$ref: '#/components/schemas/UnitLabel'}
        unitPrice: {$ref: '#/components/schemas/Price'}
        unitCost: {$ref: '#/components/schemas/Price'}
        quantityThousandths: {type: integer, format: int64, minimum: 1, maximum: 9999000}
        lineTotal: {$ref: '#/components/schemas/Amount'}
        stockSource: {type: string, enum: [product, variant], description: Omitted when no stock moves.}
    Discount:
      type: object
      required: [kind, value]
      properties:
        kind: {type: string, enum: [amount, percent]}
        value:
          type: integer
          format: int64
          minimum: 0
          maximum: 10000000000000
          description: Minor units for `amount`; basis points, at most 10,000, for `percent`.
    Order:
      type: object
      description: An order that was saved unpaid or is prepared after payment. Other sales have none.
      required: [id, number, status, isInProgress, lines, employeeId, businessDate, utcOffsetMinutes, createdAt, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        number: {type: integer, minimum: 1, maximum: 1000000}
        deviceLetter: {type: string, pattern: '^[A-Z]{1,4}$'}
        status: {type: string, enum: [open, paid, cancelled]}
        isInProgress: {type: boolean}
        name: {$ref: '#/components/schemas/Name'}
        note: {$ref: '#/components/schemas/Note'}
        discount: {$ref: '#/components/schemas/Discount'}
        lines: {type: array, items: {$ref: '#/components/schemas/Line'}}
        saleId: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        utcOffsetMinutes: {$ref: '#/components/schemas/UtcOffsetMinutes'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Transaction:
      type: object
      description: |
        One part of a sale's payment. Cash has `cashReceived`, which is at least `amount`. A
        receivable has `customerName` and an amount above 0, and a sale has at most one.
      required: [method, amount]
      properties:
        method: {$ref: '#/components/schemas/PaymentMethod'}
        amount: {$ref: '#/components/schemas/Amount'}
        cashReceived: {$ref: '#/components/schemas/Amount'}
        customerName: {$ref: '#/components/schemas/Name'}
        dueDate: {$ref: '#/components/schemas/BusinessDate'}
    Sale:
      type: object
      description: |
        One confirmed payment of an order. `total` is max(0, subtotal - discount), and equals the
        sum of the transactions. Only the server sets `isPaidTwice` and `void`. `orderDate` is the
        business date that `number` belongs to, and is present only if that is not `businessDate`.
      required: [id, orderId, number, lines, subtotal, discount, total, transactions, employeeId, businessDate, utcOffsetMinutes, paidAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        orderId: {$ref: '#/components/schemas/Id'}
        number: {type: integer, minimum: 1, maximum: 1000000}
        deviceLetter: {type: string, pattern: '^[A-Z]{1,4}$'}
        name: {$ref: '#/components/schemas/Name'}
        note: {$ref: '#/components/schemas/Note'}
        lines: {type: array, minItems: 1, maxItems: 200, items: {$ref: '#/components/schemas/Line'}}
        subtotal: {$ref: '#/components/schemas/Amount'}
        discount: {$ref: '#/components/schemas/Amount'}
        total: {$ref: '#/components/schemas/Amount'}
        transactions: {type: array, minItems: 1, maxItems: 10, items: {$ref: '#/components/schemas/Transaction'}}
        employeeId: {$ref: '#/components/schemas/Id'}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        utcOffsetMinutes: {$ref: '#/components/schemas/UtcOffsetMinutes'}
        orderDate: {$ref: '#/components/schemas/BusinessDate'}
        paidAt: {$ref: '#/components/schemas/Timestamp'}
        isPaidTwice: {type: boolean}
        void: {$ref: '#/components/schemas/Deletion'}
    Deletion:
      type: object
      description: Who deleted, cancelled or voided something, when and why.
      required: [reason, employeeId, businessDate, utcOffsetMinutes, at]
      properties:
        reason: {$ref: '#/components/schemas/Note'}
        employeeId: {$ref: '#/components/schemas/Id'}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        utcOffsetMinutes: {$ref: '#/components/schemas/UtcOffsetMinutes'}
        at: {$ref: '#/components/schemas/Timestamp'}
    DeletionLog:
      type: object
      description: |
        The `id` is that of the product, order or sale, so each is logged once. `title` is the
        product's name or the order number as printed, and `amount` its price or total.
      required: [id, entity, title, amount, lines, deletion]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        entity: {type: string, enum: [product, order, transaction]}
        title: {type: string}
        amount: {$ref: '#/components/schemas/Total'}
        lines: {type: array, items: {$ref: '#/components/schemas/Line'}}
        deletion: {$ref: '#/components/schemas/Deletion'}

    # Receivables and cash

    Receivable:
      type: object
      description: |
        The `id` is that of the sale. `paid` is the sum of the repayments, and can exceed `amount`.
        `closedDate` is the business date of the void, or else the latest repayment's once paid.
      required: [id, number, customerName, amount, paid, status, repayments, businessDate, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        number: {type: integer}
        deviceLetter: {type: string}
        customerName: {$ref: '#/components/schemas/Name'}
        amount: {$ref: '#/components/schemas/Amount'}
        paid: {$ref: '#/components/schemas/Total'}
        status: {type: string, enum: [open, paid, cancelled]}
        dueDate: {$ref: '#/components/schemas/BusinessDate'}
        closedDate: {$ref: '#/components/schemas/BusinessDate'}
        repayments: {type: array, items: {$ref: '#/components/schemas/Repayment'}}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    Repayment:
      type: object
      description: The amount is above 0, and the method is not `receivable`.
      required: [id, receivableId, amount, method, employeeId, businessDate, utcOffsetMinutes, at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        receivableId: {$ref: '#/components/schemas/Id'}
        amount: {$ref: '#/components/schemas/Amount'}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        employeeId: {$ref: '#/components/schemas/Id'}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        utcOffsetMinutes: {$ref: '#/components/schemas/UtcOffsetMinutes'}
        at: {$ref: '#/components/schemas/Timestamp'}
    CashEntry:
      type: object
      description: |
        The kinds `repayment` and `refund` cannot be pushed. The server writes them for a cash
        repayment (with its id) and for a void with a `cashRefund` above 0 (with the sale's id).
        A `count` has the `expectedAmount` that the phone showed at the time.
      required: [id, kind, amount, employeeId, businessDate, utcOffsetMinutes, at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [opening, in, out, count, repayment, refund]}
        amount: {$ref: '#/components/schemas/Amount'}
        expectedAmount: {$ref: '#/components/schemas/Total'}
        note: {$ref: '#/components/schemas/Note'}
        employeeId: {$ref: '#/components/schemas/Id'}
        businessDate: {$ref: '#/components/schemas/BusinessDate'}
        utcOffsetMinutes: {$ref: '#/components/schemas/UtcOffsetMinutes'}
        at: {$ref: '#/components/schemas/Timestamp'}

    # Push

    PushRequest:
      type: object
      required: [syncEpoch, rows]
      properties:
        syncEpoch: {type: string, maxLength: 100}
        rows:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/PushRow'}
    PushRow:
      type: object
      description: |
        One user action. `id` is its idempotency key. After a rejection, later rows of the request
        with the same `recordId` are rejected with `depends_on_rejected`.
      required: [id, recordId, action]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        recordId: {$ref: '#/components/schemas/Id'}
        action: {$ref: '#/components/schemas/Action'}
    Action:
      type: object
      description: Has exactly one property.
      minProperties: 1
      maxProperties: 1
      properties:
        saveStore: {$ref: '#/components/schemas/Store'}
        savePosition: {$ref: '#/components/schemas/Position'}
        saveEmployee: {$ref: '#/components/schemas/Employee'}
        saveCategory: {$ref: '#/components/schemas/Category'}
        saveModifierGroup: {$ref: '#/components/schemas/ModifierGroup'}
        saveProduct: {$ref: '#/components/schemas/ProductSave'}
        deleteProduct: {$ref: '#/components/schemas/ProductDeletion'}
        adjustStock: {$ref: '#/components/schemas/StockMovement'}
        saveOrder: {$ref: '#/components/schemas/OrderSave'}
        cancelOrder: {$ref: '#/components/schemas/OrderCancellation'}
        markOrderReady: {$ref: '#/components/schemas/OrderReady'}
        completeSale: {$ref: '#/components/schemas/SaleCompletion'}
        voidSale: {$ref: '#/components/schemas/SaleVoid'}
        recordRepayment: {$ref: '#/components/schemas/Repayment'}
        recordCashEntry: {$ref: '#/components/schemas/CashEntry'}
    ProductSave:
      type: object
      description: The movements apply even when the product loses its conflict. `deletedAt` is ignored.
      required: [product, movements]
      properties:
        product: {$ref: '#/components/schemas/Product'}
        movements: {type: array, maxItems: 51, items: {$ref: '#/components/schemas/StockMovement'}}
    ProductDeletion:
      type: object
      required: [productId, deletion]
      properties:
        productId: {$ref: '#/components/schemas/Id'}
        deletion: {$ref: '#/components/schemas/Deletion'}
    OrderSave:
      type: object
      description: |
        `order.lines` holds only the added and changed lines, at most 200, and each is merged by
        `order.updatedAt`. `order.status` is `open`. `order.isInProgress` applies when the order is
        new or gains a line.
      required: [order, removedLineIds]
      properties:
        order: {$ref: '#/components/schemas/Order'}
        removedLineIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
    OrderCancellation:
      type: object
      description: Lines outside `lineIds` move to a new open order.
      required: [orderId, lineIds, deletion]
      properties:
        orderId: {$ref: '#/components/schemas/Id'}
        lineIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
        deletion: {$ref: '#/components/schemas/Deletion'}
    OrderReady:
      type: object
      required: [orderId]
      properties:
        orderId: {$ref: '#/components/schemas/Id'}
    SaleCompletion:
      type: object
      description: |
        The server keeps an `Order` when `isSavedOrder` or `isInProgress` is true. Saved lines that
        are neither in the sale nor in `removedLineIds` move to a new open order. For a saved order,
        `isInProgress` is true only when the payment adds lines to prepare; otherwise the order
        keeps its state.
      required: [sale]
      properties:
        sale: {$ref: '#/components/schemas/Sale'}
        isSavedOrder: {type: boolean}
        isInProgress: {type: boolean}
        removedLineIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
    SaleVoid:
      type: object
      description: '`cashRefund` is the cash that the phone told the cashier to hand back.'
      required: [saleId, cashRefund, deletion]
      properties:
        saleId: {$ref: '#/components/schemas/Id'}
        cashRefund: {$ref: '#/components/schemas/Amount'}
        deletion: {$ref: '#/components/schemas/Deletion'}
    PushResponse:
      type: object
      required: [results]
      properties:
        results: {type: array, items: {$ref: '#/components/schemas/PushResult'}}
    PushResult:
      type: object
      required: [status]
      properties:
        status: {type: string, enum: [applied, duplicate, rejected]}
        code: {$ref: '#/components/schemas/RejectionCode'}
        message: {type: string}
    RejectionCode:
      type: string
      enum: [invalid_row, unknown_record, limit_exceeded, currency_locked, depends_on_rejected]

    # Pull

    Changes:
      type: object
      description: |
        Whole records that replace the phone's copies. A deleted record has `deletedAt`. An empty
        list is omitted.
      properties:
        store: {$ref: '#/components/schemas/Store'}
        positions: {type: array, items: {$ref: '#/components/schemas/Position'}}
        employees: {type: array, items: {$ref: '#/components/schemas/Employee'}}
        categories: {type: array, items: {$ref: '#/components/schemas/Category'}}
        modifierGroups: {type: array, items: {$ref: '#/components/schemas/ModifierGroup'}}
        products: {type: array, items: {$ref: '#/components/schemas/Product'}}
        stockLevels: {type: array, items: {$ref: '#/components/schemas/StockLevel'}}
        orders: {type: array, items: {$ref: '#/components/schemas/Order'}}
        sales: {type: array, items: {$ref: '#/components/schemas/Sale'}}
        receivables: {type: array, items: {$ref: '#/components/schemas/Receivable'}}
        cashEntries: {type: array, items: {$ref: '#/components/schemas/CashEntry'}}
        deletionLogs: {type: array, items: {$ref: '#/components/schemas/DeletionLog'}}
    PullResponse:
      type: object
      description: |
        `revision` is the next `since`. `windowStartDate` is 35 days before the server's UTC date;
        sales, cash entries and logs dated earlier are left out.
      required: [changes, revision, baselineRevision, hasMore, windowStartDate, serverTime, account]
      properties:
        changes: {$ref: '#/components/schemas/Changes'}
        revision: {$ref: '#/components/schemas/Revision'}
        baselineRevision: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}
        windowStartDate: {$ref: '#/components/schemas/BusinessDate'}
        serverTime: {$ref: '#/components/schemas/Timestamp'}
        account: {$ref: '#/components/schemas/Account'}
    LookupRequest:
      type: object
      required: [ids]
      properties:
        ids: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/Id'}}
    Announcement:
      type: object
      description: A change to the `Account` also raises the store's revision.
      required: [revision, syncEpoch]
      properties:
        revision: {$ref: '#/components/schemas/Revision'}
        syncEpoch: {type: string}

    # History

    StockMovementPage:
      type: object
      required: [movements]
      properties:
        movements: {type: array, items: {$ref: '#/components/schemas/StockMovement'}}
        nextCursor: {type: string}
    SalePage:
      type: object
      description: |
        `days` has the whole totals, under the method filter, of each date that occurs in `sales`.
      required: [sales, days]
      properties:
        sales: {type: array, items: {$ref: '#/components/schemas/Sale'}}
        days: {type: array, items: {$ref: '#/components/schemas/GroupTotals'}}
        nextCursor: {type: string}
    ReceivablePage:
      type: object
      required: [receivables]
      properties:
        receivables: {type: array, items: {$ref: '#/components/schemas/Receivable'}}
        nextCursor: {type: string}
    DeletionLogPage:
      type: object
      required: [deletionLogs]
      properties:
        deletionLogs: {type: array, items: {$ref: '#/components/schemas/DeletionLog'}}
        nextCursor: {type: string}

    # Reports

    SalesReport:
      type: object
      description: |
        Voided sales count only in `voidCount` and `voidTotal`, on the date of the sale. `discountTotal`
        sums subtotal - total. `cost` sums round(unitCost × quantity) over the lines with a cost, and
        `uncostedTotal` the line totals of the others. Groups are sorted by key, and empty ones are
        left out.
      required: [revenue, saleCount, discountTotal, voidCount, voidTotal, cost, uncostedTotal, byDate, byMethod, byEmployee, byHour, byProduct]
      properties:
        revenue: {$ref: '#/components/schemas/Total'}
        saleCount: {type: integer}
        discountTotal: {$ref: '#/components/schemas/Total'}
        voidCount: {type: integer}
        voidTotal: {$ref: '#/components/schemas/Total'}
        cost: {$ref: '#/components/schemas/Total'}
        uncostedTotal: {$ref: '#/components/schemas/Total'}
        byDate: {type: array, items: {$ref: '#/components/schemas/GroupTotals'}}
        byMethod: {type: array, items: {$ref: '#/components/schemas/GroupTotals'}}
        byEmployee: {type: array, items: {$ref: '#/components/schemas/GroupTotals'}}
        byHour: {type: array, items: {$ref: '#/components/schemas/GroupTotals'}}
        byProduct: {type: array, items: {$ref: '#/components/schemas/ProductTotals'}}
    GroupTotals:
      type: object
      description: |
        `key` is a date, a method, an employee id, or the local hour `00` to `23`. A split sale counts
        once under each of its methods.
      required: [key, revenue, saleCount]
      properties:
        key: {type: string}
        revenue: {$ref: '#/components/schemas/Total'}
        saleCount: {type: integer}
    ProductTotals:
      type: object
      description: |
        `key` is the product id, or `custom` for custom amounts. `revenue` sums line totals, before
        order discounts. `name` is one that the product was sold under; readers prefer the current
        name, and group by the current category.
      required: [key, name, quantityThousandths, revenue, cost, uncostedTotal]
      properties:
        key: {type: string}
        name: {type: string}
        quantityThousandths: {$ref: '#/components/schemas/Total'}
        revenue: {$ref: '#/components/schemas/Total'}
        cost: {$ref: '#/components/schemas/Total'}
        uncostedTotal: {$ref: '#/components/schemas/Total'}

    # Menu import

    MenuSource:
      type: object
      description: |
        Has either `base64`, the bytes of a CSV, text or .xlsx file, or `text`, a pasted list. The
        other properties are the owner's answers to an earlier preview of the same source.
      properties:
        base64: {type: string, format: byte}
        text: {type: string}
        encoding: {$ref: '#/components/schemas/MenuEncoding'}
        decimalSeparator: {$ref: '#/components/schemas/MenuDecimalSeparator'}
        sheetName: {type: string, maxLength: 100}
        layout: {$ref: '#/components/schemas/MenuLayout'}
    MenuEncoding:
      type: string
      enum: [windows-1252, windows-1250, windows-1251, windows-1253, windows-1254, windows-1255, windows-1256, windows-1257, windows-1258, windows-874, shift_jis, gbk, big5, euc-kr]
    MenuDecimalSeparator:
      type: string
      description: Decides only the numbers that can be read both ways, such as `1.250`.
      enum: [point, comma]
    MenuField:
      type: string
      enum: [name, category, price, cost, stock, lowStock, unit, variant, variant2, variant3, handle, soldByWeight, tracksStock]
    MenuLayout:
      type: object
      required: [hasHeader, columns]
      properties:
        hasHeader: {type: boolean, description: False when the table's first row is a product.}
        columns: {type: array, maxItems: 13, items: {$ref: '#/components/schemas/MenuColumn'}}
    MenuColumn:
      type: object
      required: [field, index]
      properties:
        field: {$ref: '#/components/schemas/MenuField'}
        index: {type: integer, minimum: 0, maximum: 255}
    MenuPreview:
      type: object
      description: With `refused` and `needs_encoding`, `errors` holds the one cause.
      required: [status, products, errors]
      properties:
        status: {type: string, enum: [read, refused, needs_encoding, needs_columns]}
        products: {type: array, items: {$ref: '#/components/schemas/MenuProduct'}}
        errors: {type: array, items: {$ref: '#/components/schemas/MenuError'}}
        table: {$ref: '#/components/schemas/MenuTable'}
    MenuTable:
      type: object
      description: Absent for a list. With `needs_columns`, `layout` is a suggestion.
      required: [layout, sampleRows]
      properties:
        layout: {$ref: '#/components/schemas/MenuLayout'}
        sampleRows:
          type: array
          description: The table's first rows, header included, all of one length.
          items: {type: array, items: {type: string}}
    MenuProduct:
      type: object
      description: A property that the file lacks is omitted, and changes nothing.
      required: [row, name]
      properties:
        row: {type: integer}
        name: {$ref: '#/components/schemas/Name'}
        category: {$ref: '#/components/schemas/Name'}
        price: {$ref: '#/components/schemas/Price'}
        isPriceFromVariants: {type: boolean, description: '`price` is that of the cheapest variant.'}
        cost: {$ref: '#/components/schemas/Price'}
        unitLabel: {$ref: '#/components/schemas/UnitLabel'}
        tracksStock: {type: boolean}
        stockThousandths: {$ref: '#/components/schemas/Total'}
        lowStockThousandths: {$ref: '#/components/schemas/Total'}
        variants: {type: array, items: {$ref: '#/components/schemas/MenuVariant'}}
    MenuVariant:
      type: object
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        price: {$ref: '#/components/schemas/Price'}
        stockThousandths: {$ref: '#/components/schemas/Total'}
    MenuError:
      type: object
      required: [row, code, severity, message]
      properties:
        row: {type: integer, description: One-based; 0 for the whole file.}
        code: {$ref: '#/components/schemas/MenuErrorCode'}
        severity:
          type: string
          description: An error leaves its row out. A warning says how the row was read.
          enum: [error, warning]
        field: {$ref: '#/components/schemas/MenuField'}
        value: {type: string, description: 'The text of the cell or line, shortened to 100 characters.'}
        productName: {type: string}
        limit: {type: integer, format: int64, description: The limit that was passed.}
        message: {type: string, description: For developers. The app translates `code`.}
    MenuErrorCode:
      type: string
      enum:
        # The whole file
        - not_unicode
        - unsupported_file
        - damaged_file
        - empty_file
        - file_too_large
        - sheet_too_large
        - too_many_products
        - too_many_variants
        - unknown_columns
        # One row
        - unclosed_quote
        - extra_cells
        - total_row
        - missing_name
        - price_not_found
        - several_prices
        - text_too_long
        - invalid_character
        - invalid_number
        - ambiguous_number
        - ambiguous_price
        - negative_number
        - number_too_large
        - too_many_decimals
        - wrong_currency
        - missing_thousands
        - invalid_flag
        - unit_mismatch
        - duplicate_row
        - too_many_product_variants
        # Warnings
        - missing_price
        - cost_rounded
        - unknown_unit
        - variant_value_ignored
        - title_skipped
        - sheet_not_read
