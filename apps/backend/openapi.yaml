openapi: 3.1.0
info:
  title: Full Ask
  version: 1.0.0
  description: Prices are integer cents.
paths:
  /auth/refresh:
    post:
      operationId: refreshSession
      description: A view that needs no session, and ignores a stale one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /auth/session:
    post:
      operationId: createSession
      description: A view that needs no session, and ignores a stale one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /auth/sign-out:
    post:
      operationId: revokeSession
      description: A view that needs no session, and ignores a stale one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls:
    post:
      operationId: startCall
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartCallRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveCall'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls/{callId}:
    get:
      operationId: getCall
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
    delete:
      operationId: deleteCall
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls/{callId}/end:
    post:
      operationId: endCall
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndCallRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls/{callId}/retry:
    post:
      operationId: retryCall
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveCall'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls/{callId}/share-image:
    get:
      operationId: getShareImage
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
    post:
      operationId: createShareImage
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /calls/changes:
    get:
      operationId: listCallChanges
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallChanges'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /daily-path:
    get:
      operationId: getDailyPath
      parameters:
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: An IANA name. If it is missing or unknown, the user's last zone
          applies.
      tags:
      - daily-path
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyPath'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /daily-path/attempts:
    post:
      operationId: submitDrillAttempt
      tags:
      - daily-path
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DrillAnswerRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrillAttempt'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /drills/{drillId}/speech:
    get:
      operationId: getDrillSpeech
      parameters:
      - in: path
        name: drillId
        schema:
          type: string
        required: true
      - in: query
        name: line
        schema:
          enum:
          - buyer
          - model
          type: string
          minLength: 1
        required: true
      tags:
      - drills
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrillSpeech'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /entitlement:
    get:
      operationId: getEntitlement
      tags:
      - entitlement
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /entitlement/purchases:
    post:
      operationId: submitPurchase
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
    patch:
      operationId: updateCurrentUser
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
    delete:
      operationId: deleteCurrentUser
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /sectors:
    get:
      operationId: listSectors
      tags:
      - sectors
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Sector'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /sectors/{sectorId}/select:
    post:
      operationId: selectSector
      parameters:
      - in: path
        name: sectorId
        schema:
          type: string
        required: true
      tags:
      - sectors
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sector'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
  /sectors/{sectorId}/unlock:
    post:
      operationId: unlockSector
      parameters:
      - in: path
        name: sectorId
        schema:
          type: string
        required: true
      tags:
      - sectors
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sector'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
          description: Any error
components:
  schemas:
    AddOn:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        cost:
          type: integer
      required:
      - cost
      - id
      - label
    ApiErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sector:
          $ref: '#/components/schemas/SectorSummary'
        persona:
          $ref: '#/components/schemas/PublicPersona'
        productTitle:
          type: string
        listPrice:
          type: integer
        floorPrice:
          type: integer
        startedAt:
          type: string
          format: date-time
        durationSec:
          type: integer
        outcome:
          description: Null while the call is live.
          oneOf:
          - $ref: '#/components/schemas/Outcome'
          - $ref: '#/components/schemas/Null'
        agreedPrice:
          type:
          - integer
          - 'null'
        commissionEarned:
          type: integer
        marginKeptPercent:
          type:
          - integer
          - 'null'
        addOns:
          type: array
          items:
            $ref: '#/components/schemas/AddOn'
        lastBuyerOffer:
          type:
          - integer
          - 'null'
        walkoutReason:
          type:
          - string
          - 'null'
        retryOf:
          oneOf:
          - $ref: '#/components/schemas/RetryOrigin'
          - type: 'null'
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/Turn'
        coaching:
          oneOf:
          - $ref: '#/components/schemas/Coaching'
          - type: 'null'
      required:
      - addOns
      - agreedPrice
      - coaching
      - commissionEarned
      - durationSec
      - floorPrice
      - id
      - lastBuyerOffer
      - listPrice
      - marginKeptPercent
      - outcome
      - persona
      - productTitle
      - retryOf
      - sector
      - startedAt
      - transcript
      - walkoutReason
    CallAvailability:
      enum:
      - available
      - drillsRequired
      - limitReached
      type: string
    CallChanges:
      type: object
      properties:
        calls:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        deletedCallIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: integer
          description: Send this with the next request.
        hasMore:
          type: boolean
      required:
      - calls
      - cursor
      - deletedCallIds
      - hasMore
    Coaching:
      type: object
      properties:
        bestQuote:
          type:
          - string
          - 'null'
        bestNote:
          type: string
        bestPriceImpact:
          type:
          - integer
          - 'null'
        bestTurnIndex:
          type:
          - integer
          - 'null'
        worstQuote:
          type:
          - string
          - 'null'
        worstNote:
          type: string
        worstPriceImpact:
          type:
          - integer
          - 'null'
        worstTurnIndex:
          type:
          - integer
          - 'null'
        worstSituation:
          oneOf:
          - $ref: '#/components/schemas/Situation'
          - $ref: '#/components/schemas/Null'
        betterLine:
          type:
          - string
          - 'null'
        skills:
          type: array
          items:
            $ref: '#/components/schemas/SkillRating'
        priceCurve:
          type: array
          items:
            $ref: '#/components/schemas/PricePoint'
        budgetMax:
          type: integer
        budgetFound:
          type: boolean
        budgetQuestion:
          type: string
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/RevealedSecret'
        hiddenFact:
          $ref: '#/components/schemas/RevealedSecret'
        talkSharePercent:
          type: integer
        wordsPerMinute:
          type:
          - integer
          - 'null'
        longestMonologueSec:
          type: number
          format: double
      required:
      - bestNote
      - bestPriceImpact
      - bestQuote
      - bestTurnIndex
      - betterLine
      - budgetFound
      - budgetMax
      - budgetQuestion
      - concerns
      - hiddenFact
      - longestMonologueSec
      - priceCurve
      - skills
      - talkSharePercent
      - wordsPerMinute
      - worstNote
      - worstPriceImpact
      - worstQuote
      - worstSituation
      - worstTurnIndex
    DailyPath:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/PathStatus'
        drillsDone:
          type: integer
        streakDays:
          type: integer
        hasHistory:
          type: boolean
        drills:
          type: array
          items:
            $ref: '#/components/schemas/PathDrill'
        callId:
          type:
          - string
          - 'null'
          format: uuid
          description: The call that completed the path, unless it was deleted.
        nextCall:
          $ref: '#/components/schemas/NextCall'
        callAvailability:
          $ref: '#/components/schemas/CallAvailability'
        nextFreeCallAt:
          type:
          - string
          - 'null'
          format: date-time
        retryableCallId:
          type:
          - string
          - 'null'
          format: uuid
          description: The call that a free user may retry. Members may retry any.
      required:
      - callAvailability
      - callId
      - date
      - drills
      - drillsDone
      - hasHistory
      - id
      - nextCall
      - nextFreeCallAt
      - retryableCallId
      - status
      - streakDays
    DrillAnswerRequest:
      type: object
      properties:
        drillId:
          type: string
          minLength: 1
          maxLength: 100
        text:
          type: string
          description: Up to 2000 characters.
      required:
      - drillId
      - text
    DrillAttempt:
      type: object
      properties:
        transcript:
          type: string
        grade:
          $ref: '#/components/schemas/DrillGrade'
        strength:
          type:
          - string
          - 'null'
        improvement:
          type: string
        modelLine:
          type: string
        drillsDone:
          type: integer
      required:
      - drillsDone
      - grade
      - improvement
      - modelLine
      - strength
      - transcript
    DrillGrade:
      enum:
      - strong
      - weak
      - irrelevant
      type: string
    DrillReason:
      enum:
      - weakestSkill
      - costliestMoment
      type: string
    DrillSpeech:
      type: object
      properties:
        url:
          type: string
          description: A signed, short-lived path on the API's host
      required:
      - url
    EndCallOutcome:
      enum:
      - userEnded
      - error
      type: string
    EndCallRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/EndCallOutcome'
      required:
      - outcome
    Entitlement:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/MembershipPlan'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - expiresAt
      - plan
      - status
    FactSheet:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        listPrice:
          type: integer
        floorPrice:
          type: integer
        facts:
          type: array
          items:
            $ref: '#/components/schemas/ProductFact'
        limitations:
          type: array
          items:
            $ref: '#/components/schemas/Limitation'
        financing:
          $ref: '#/components/schemas/FinancingTerms'
        tradeInValue:
          type:
          - integer
          - 'null'
        addOns:
          type: array
          items:
            $ref: '#/components/schemas/AddOn'
        addOnAllowance:
          type: integer
      required:
      - addOnAllowance
      - addOns
      - facts
      - financing
      - floorPrice
      - id
      - limitations
      - listPrice
      - title
      - tradeInValue
    FinancingTerms:
      type: object
      properties:
        annualRatePercent:
          type: number
          format: double
        termMonths:
          type: integer
        downPayment:
          type: integer
      required:
      - annualRatePercent
      - downPayment
      - termMonths
    IdentityProvider:
      enum:
      - apple
      - google
      type: string
    Limitation:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
      required:
      - id
      - label
    LiveCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        sector:
          $ref: '#/components/schemas/SectorSummary'
        persona:
          $ref: '#/components/schemas/PublicPersona'
        product:
          $ref: '#/components/schemas/FactSheet'
        retryOf:
          oneOf:
          - $ref: '#/components/schemas/RetryOrigin'
          - type: 'null'
      required:
      - id
      - persona
      - product
      - retryOf
      - sector
      - startedAt
    MembershipPlan:
      enum:
      - none
      - weekly
      - yearly
      type: string
    MembershipStatus:
      enum:
      - none
      - active
      - grace
      - expired
      type: string
    NextCall:
      type: object
      properties:
        persona:
          $ref: '#/components/schemas/PublicPersona'
        product:
          $ref: '#/components/schemas/FactSheet'
        sector:
          $ref: '#/components/schemas/SectorSummary'
      required:
      - persona
      - product
      - sector
    'Null':
      type: 'null'
    Outcome:
      enum:
      - deal
      - walkout
      - timeout
      - userEnded
      - error
      type: string
    PatchedPreferencesRequest:
      type: object
      properties:
        weeklySummaryEnabled:
          type: boolean
    PathDrill:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        skill:
          $ref: '#/components/schemas/Skill'
        prompt:
          type: string
        buyerLine:
          type: string
        facts:
          type: array
          items:
            type: string
        buyer:
          $ref: '#/components/schemas/PublicPersona'
        isDone:
          type: boolean
        reason:
          oneOf:
          - $ref: '#/components/schemas/DrillReason'
          - $ref: '#/components/schemas/Null'
      required:
      - buyer
      - buyerLine
      - facts
      - id
      - isDone
      - prompt
      - reason
      - skill
      - title
    PathStatus:
      enum:
      - open
      - drillsDone
      - complete
      type: string
    Portrait:
      type: object
      properties:
        head:
          type: string
        facialHair:
          type:
          - string
          - 'null'
        accessories:
          type:
          - string
          - 'null'
        skinColor:
          type: string
        clothingColor:
          type: string
        backgroundColor:
          type: string
      required:
      - accessories
      - backgroundColor
      - clothingColor
      - facialHair
      - head
      - skinColor
    PricePoint:
      type: object
      properties:
        turnIndex:
          type: integer
        tOffsetSec:
          type: number
          format: double
        price:
          type: integer
      required:
      - price
      - tOffsetSec
      - turnIndex
    ProductFact:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        sentence:
          type: string
      required:
      - id
      - label
      - sentence
    Pronouns:
      enum:
      - she
      - he
      - they
      type: string
    PublicPersona:
      type: object
      properties:
        id:
          type: string
        publicName:
          type: string
        role:
          type: string
        statedNeed:
          type: string
        pronouns:
          $ref: '#/components/schemas/Pronouns'
        portrait:
          $ref: '#/components/schemas/Portrait'
      required:
      - id
      - portrait
      - pronouns
      - publicName
      - role
      - statedNeed
    PurchaseRequest:
      type: object
      properties:
        proof:
          type: string
          minLength: 1
          maxLength: 32000
      required:
      - proof
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - refreshToken
    RetryOrigin:
      type: object
      properties:
        callId:
          type: string
          format: uuid
        outcome:
          $ref: '#/components/schemas/Outcome'
        agreedPrice:
          type:
          - integer
          - 'null'
        turnIndex:
          type: integer
          description: The first turn that was spoken anew.
      required:
      - agreedPrice
      - callId
      - outcome
      - turnIndex
    RevealedSecret:
      type: object
      properties:
        description:
          type: string
        found:
          type: boolean
        question:
          type: string
      required:
      - description
      - found
      - question
    Sector:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        tagline:
          type: string
        unlockCost:
          type: integer
        priceRangeMin:
          type: integer
        priceRangeMax:
          type: integer
        commissionRate:
          type: number
          format: double
        isUnlocked:
          type: boolean
        isCurrent:
          type: boolean
      required:
      - commissionRate
      - id
      - isCurrent
      - isUnlocked
      - name
      - priceRangeMax
      - priceRangeMin
      - tagline
      - unlockCost
    SectorSummary:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        commissionRate:
          type: number
          format: double
      required:
      - commissionRate
      - id
      - name
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    SessionTokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    SignInRequest:
      type: object
      properties:
        provider:
          $ref: '#/components/schemas/IdentityProvider'
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 16
          description: The token holds its SHA-256 in hexadecimal
          maxLength: 256
      required:
      - idToken
      - nonce
      - provider
    Situation:
      enum:
      - missedDiscovery
      - ignoredConcern
      - ignoredQuestion
      - monologue
      - falseClaim
      - earlyDiscount
      - pressure
      - missedClose
      type: string
    Skill:
      enum:
      - discovery
      - listening
      - pitching
      - negotiation
      - closing
      type: string
    SkillRating:
      type: object
      properties:
        skill:
          $ref: '#/components/schemas/Skill'
        rating:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        evidenceQuote:
          type:
          - string
          - 'null'
      required:
      - evidenceQuote
      - rating
      - skill
    Speaker:
      enum:
      - user
      - buyer
      type: string
    StartCallRequest:
      type: object
      properties:
        personaId:
          type: string
          minLength: 1
          maxLength: 100
        productId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - personaId
      - productId
    Turn:
      type: object
      properties:
        index:
          type: integer
        speaker:
          $ref: '#/components/schemas/Speaker'
        text:
          type: string
        tOffsetSec:
          type: number
          format: double
      required:
      - index
      - speaker
      - tOffsetSec
      - text
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          description: Empty unless the provider verified an address
        commissionBalance:
          type: integer
        currentSectorId:
          type: string
        streakDays:
          type: integer
        weeklySummaryEnabled:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - commissionBalance
      - createdAt
      - currentSectorId
      - email
      - id
      - streakDays
      - weeklySummaryEnabled
    AuthenticateEvent:
      additionalProperties: false
      description: The first frame on every socket.
      properties:
        type:
          const: authenticate
          default: authenticate
          title: Type
          type: string
        accessToken:
          title: Accesstoken
          type: string
      required:
      - type
      - accessToken
      title: AuthenticateEvent
      type: object
    CallClientEvent:
      discriminator:
        mapping:
          authenticate: '#/components/schemas/AuthenticateEvent'
          end: '#/components/schemas/EndEvent'
          listen: '#/components/schemas/ListenEvent'
          mute: '#/components/schemas/MuteEvent'
          pause: '#/components/schemas/PauseEvent'
          ping: '#/components/schemas/PingEvent'
          resume: '#/components/schemas/ResumeEvent'
        propertyName: type
      oneOf:
      - $ref: '#/components/schemas/AuthenticateEvent'
      - $ref: '#/components/schemas/ListenEvent'
      - $ref: '#/components/schemas/MuteEvent'
      - $ref: '#/components/schemas/PauseEvent'
      - $ref: '#/components/schemas/ResumeEvent'
      - $ref: '#/components/schemas/EndEvent'
      - $ref: '#/components/schemas/PingEvent'
      title: CallClientEvent
    CallServerEvent:
      discriminator:
        mapping:
          error: '#/components/schemas/SocketErrorEvent'
          negotiation: '#/components/schemas/NegotiationEvent'
          outcome: '#/components/schemas/OutcomeEvent'
          partialTranscript: '#/components/schemas/PartialTranscriptEvent'
          pong: '#/components/schemas/PongEvent'
          snapshot: '#/components/schemas/SnapshotEvent'
          speech: '#/components/schemas/SpeechEvent'
          transcript: '#/components/schemas/TranscriptEvent'
        propertyName: type
      oneOf:
      - $ref: '#/components/schemas/SnapshotEvent'
      - $ref: '#/components/schemas/PartialTranscriptEvent'
      - $ref: '#/components/schemas/TranscriptEvent'
      - $ref: '#/components/schemas/NegotiationEvent'
      - $ref: '#/components/schemas/SpeechEvent'
      - $ref: '#/components/schemas/OutcomeEvent'
      - $ref: '#/components/schemas/PongEvent'
      - $ref: '#/components/schemas/SocketErrorEvent'
      title: CallServerEvent
    DrillClientEvent:
      discriminator:
        mapping:
          authenticate: '#/components/schemas/AuthenticateEvent'
          finishAnswer: '#/components/schemas/FinishAnswerEvent'
          ping: '#/components/schemas/PingEvent'
        propertyName: type
      oneOf:
      - $ref: '#/components/schemas/AuthenticateEvent'
      - $ref: '#/components/schemas/FinishAnswerEvent'
      - $ref: '#/components/schemas/PingEvent'
      title: DrillClientEvent
    DrillFeedbackEvent:
      additionalProperties: false
      description: The last event of a drill. The attempt is stored.
      properties:
        type:
          const: feedback
          default: feedback
          title: Type
          type: string
        transcript:
          title: Transcript
          type: string
        grade:
          enum:
          - strong
          - weak
          - irrelevant
          title: Grade
          type: string
        strength:
          anyOf:
          - type: string
          - type: 'null'
          title: Strength
        improvement:
          title: Improvement
          type: string
        modelLine:
          title: Modelline
          type: string
        drillsDone:
          title: Drillsdone
          type: integer
      required:
      - type
      - transcript
      - grade
      - strength
      - improvement
      - modelLine
      - drillsDone
      title: DrillFeedbackEvent
      type: object
    DrillServerEvent:
      discriminator:
        mapping:
          error: '#/components/schemas/SocketErrorEvent'
          feedback: '#/components/schemas/DrillFeedbackEvent'
          partialTranscript: '#/components/schemas/PartialTranscriptEvent'
          pong: '#/components/schemas/PongEvent'
          ready: '#/components/schemas/ReadyEvent'
        propertyName: type
      oneOf:
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/PartialTranscriptEvent'
      - $ref: '#/components/schemas/DrillFeedbackEvent'
      - $ref: '#/components/schemas/PongEvent'
      - $ref: '#/components/schemas/SocketErrorEvent'
      title: DrillServerEvent
    EndEvent:
      additionalProperties: false
      properties:
        type:
          const: end
          default: end
          title: Type
          type: string
      required:
      - type
      title: EndEvent
      type: object
    FinishAnswerEvent:
      additionalProperties: false
      description: Ends a drill answer without waiting for the silence timeout.
      properties:
        type:
          const: finishAnswer
          default: finishAnswer
          title: Type
          type: string
      required:
      - type
      title: FinishAnswerEvent
      type: object
    ListenEvent:
      additionalProperties: false
      description: 'Playback of buyer turn `turnIndex` finished or was interrupted:
        the microphone is open.'
      properties:
        type:
          const: listen
          default: listen
          title: Type
          type: string
        turnIndex:
          minimum: 0
          title: Turnindex
          type: integer
      required:
      - type
      - turnIndex
      title: ListenEvent
      type: object
    LiveTurn:
      additionalProperties: false
      properties:
        index:
          title: Index
          type: integer
        speaker:
          enum:
          - user
          - buyer
          title: Speaker
          type: string
        text:
          title: Text
          type: string
        tOffsetSec:
          title: Toffsetsec
          type: number
      required:
      - index
      - speaker
      - text
      - tOffsetSec
      title: LiveTurn
      type: object
    Mood:
      description: The buyer's visible mood, which selects the portrait's expression.
      enum:
      - neutral
      - pleased
      - concerned
      - skeptical
      - annoyed
      - angry
      title: Mood
      type: string
    MuteEvent:
      additionalProperties: false
      properties:
        type:
          const: mute
          default: mute
          title: Type
          type: string
        isMuted:
          title: Ismuted
          type: boolean
      required:
      - type
      - isMuted
      title: MuteEvent
      type: object
    Negotiation:
      additionalProperties: false
      description: What both sides have put on the table, and the buyer's visible
        mood.
      properties:
        mood:
          $ref: '#/components/schemas/Mood'
        sellerOffer:
          anyOf:
          - type: integer
          - type: 'null'
          title: Selleroffer
        buyerOffer:
          anyOf:
          - type: integer
          - type: 'null'
          title: Buyeroffer
        addOnIds:
          items:
            type: string
          title: Addonids
          type: array
      required:
      - mood
      - sellerOffer
      - buyerOffer
      - addOnIds
      title: Negotiation
      type: object
    NegotiationEvent:
      additionalProperties: false
      description: Follows each buyer turn. `notice` is shown to the user and not
        spoken.
      properties:
        type:
          const: negotiation
          default: negotiation
          title: Type
          type: string
        negotiation:
          $ref: '#/components/schemas/Negotiation'
        notice:
          anyOf:
          - type: string
          - type: 'null'
          title: Notice
      required:
      - type
      - negotiation
      - notice
      title: NegotiationEvent
      type: object
    OutcomeEvent:
      additionalProperties: false
      description: The last event of a call. `price` and `priceBounds` are null unless
        it is a deal.
      properties:
        type:
          const: outcome
          default: outcome
          title: Type
          type: string
        outcome:
          $ref: '#/components/schemas/Outcome'
        price:
          anyOf:
          - type: integer
          - type: 'null'
          title: Price
        priceBounds:
          anyOf:
          - $ref: '#/components/schemas/PriceBounds'
          - type: 'null'
      required:
      - type
      - outcome
      - price
      - priceBounds
      title: OutcomeEvent
      type: object
    PartialTranscriptEvent:
      additionalProperties: false
      description: The user's unfinished turn so far, which replaces the previous
        partial transcript.
      properties:
        type:
          const: partialTranscript
          default: partialTranscript
          title: Type
          type: string
        text:
          title: Text
          type: string
      required:
      - type
      - text
      title: PartialTranscriptEvent
      type: object
    PauseEvent:
      additionalProperties: false
      description: Stops the call's clock.
      properties:
        type:
          const: pause
          default: pause
          title: Type
          type: string
      required:
      - type
      title: PauseEvent
      type: object
    PingEvent:
      additionalProperties: false
      properties:
        type:
          const: ping
          default: ping
          title: Type
          type: string
      required:
      - type
      title: PingEvent
      type: object
    PongEvent:
      additionalProperties: false
      properties:
        type:
          const: pong
          default: pong
          title: Type
          type: string
      required:
      - type
      title: PongEvent
      type: object
    PriceBounds:
      additionalProperties: false
      properties:
        floorPrice:
          title: Floorprice
          type: integer
        budgetMax:
          title: Budgetmax
          type: integer
      required:
      - floorPrice
      - budgetMax
      title: PriceBounds
      type: object
    ReadyEvent:
      additionalProperties: false
      description: The drill socket accepts audio.
      properties:
        type:
          const: ready
          default: ready
          title: Type
          type: string
      required:
      - type
      title: ReadyEvent
      type: object
    ResumeEvent:
      additionalProperties: false
      description: Restarts the clock of a paused call. The server answers as it answers
        `authenticate`.
      properties:
        type:
          const: resume
          default: resume
          title: Type
          type: string
      required:
      - type
      title: ResumeEvent
      type: object
    SnapshotEvent:
      additionalProperties: false
      description: The whole call so far, which replaces the client's copy.
      properties:
        type:
          const: snapshot
          default: snapshot
          title: Type
          type: string
        turns:
          items:
            $ref: '#/components/schemas/LiveTurn'
          title: Turns
          type: array
        elapsedSec:
          title: Elapsedsec
          type: number
        maxDurationSec:
          title: Maxdurationsec
          type: integer
        negotiation:
          $ref: '#/components/schemas/Negotiation'
      required:
      - type
      - turns
      - elapsedSec
      - maxDurationSec
      - negotiation
      title: SnapshotEvent
      type: object
    SocketErrorCode:
      enum:
      - unauthenticated
      - refused
      - superseded
      - serverBusy
      - unavailable
      - connectionTimeout
      - invalidFrame
      - rateLimited
      - pauseLimitReached
      - noSpeech
      title: SocketErrorCode
      type: string
    SocketErrorEvent:
      additionalProperties: false
      description: The server closes the socket after this event. `message` is fit
        for users.
      properties:
        type:
          const: error
          default: error
          title: Type
          type: string
        code:
          $ref: '#/components/schemas/SocketErrorCode'
        message:
          title: Message
          type: string
        canReconnect:
          title: Canreconnect
          type: boolean
      required:
      - type
      - code
      - message
      - canReconnect
      title: SocketErrorEvent
      type: object
    SpeechEvent:
      additionalProperties: false
      description: One sentence of a buyer turn. `url` is a signed path on the API's
        host.
      properties:
        type:
          const: speech
          default: speech
          title: Type
          type: string
        turnIndex:
          title: Turnindex
          type: integer
        sentenceIndex:
          title: Sentenceindex
          type: integer
        sentenceCount:
          title: Sentencecount
          type: integer
        url:
          title: Url
          type: string
        durationSec:
          title: Durationsec
          type: number
      required:
      - type
      - turnIndex
      - sentenceIndex
      - sentenceCount
      - url
      - durationSec
      title: SpeechEvent
      type: object
    TranscriptEvent:
      additionalProperties: false
      description: A stored turn. The server ignores audio from here until the next
        `listen`.
      properties:
        type:
          const: transcript
          default: transcript
          title: Type
          type: string
        turn:
          $ref: '#/components/schemas/LiveTurn'
      required:
      - type
      - turn
      title: TranscriptEvent
      type: object
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
