version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - rowserrcheck
    - sqlclosecheck
    - unconvert
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        only-httpapi-imports-fiber:
          files: ['$all', '!**/internal/httpapi/**']
          deny:
            - {pkg: github.com/gofiber, desc: only internal/httpapi may import Fiber}
            - {pkg: github.com/valyala/fasthttp, desc: only internal/httpapi may import fasthttp}
        only-postgres-imports-gorm:
          files: ['$all', '!**/internal/postgres/**']
          deny:
            - {pkg: gorm.io, desc: only internal/postgres may import GORM}
        domain-has-no-io:
          files: ['**/internal/pos/**', '!**/postest/**', '!$test']
          deny:
            - {pkg: awning/server/internal/, desc: internal/pos imports no other internal package}
            - {pkg: database/sql, desc: internal/pos does no I/O}
            - {pkg: net/http, desc: internal/pos does no I/O}
            - {pkg: os, desc: internal/pos does no I/O}
        production-has-no-stand-ins:
          files:
            - '$all'
            - '!$test'
            - '!**/server/dev/**'
            - '!**/internal/apitest/**'
            - '!**/mailtest/**'
            - '!**/postgrestest/**'
          deny:
            - {pkg: awning/server/dev, desc: production code must not import development code}
            - {
                pkg: awning/server/internal/apitest,
                desc: production code must not import test helpers,
              }
            - {
                pkg: awning/server/internal/mail/mailtest,
                desc: production code must not import stand-ins,
              }
            - {
                pkg: awning/server/internal/pos/postest,
                desc: production code must not import test helpers,
              }
            - {
                pkg: awning/server/internal/postgres/postgrestest,
                desc: production code must not import test helpers,
              }
            - {pkg: github.com/alicebob/miniredis, desc: production code must not import stand-ins}
            - {pkg: github.com/emersion/go-smtp, desc: production code must not import stand-ins}

formatters:
  enable: [gofmt]
