version: '2'

formatters:
  enable: [gofmt, gci, golines]
  settings:
    gci:
      sections: [standard, default, localmodule]
    golines:
      max-len: 120
      reformat-tags: false

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - gocritic
    - gosec
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
    errcheck:
      exclude-functions:
        - crypto/rand.Read # Never returns an error.
    gosec:
      excludes:
        - G115 # The contract's integers are int32; the converted values are counts, sizes and years.
    depguard:
      # A package imports only from its own layer and those below it.
      rules:
        production:
          files: ['!**/server/dev/**', '!$test']
          deny:
            - { pkg: understudy/server/dev, desc: production code must not depend on development tooling }
        features:
          files: ['**/server/internal/**', '!**/server/internal/{httpapi,server}/*.go', '!$test']
          deny:
            - { pkg: understudy/server/internal/accounts, desc: accounts builds on the feature packages }
            - { pkg: understudy/server/internal/httpapi, desc: features do not depend on HTTP }
            - { pkg: understudy/server/internal/server, desc: features do not depend on the composition root }
        supporting-features:
          files: ['**/server/internal/**', '!**/server/internal/{accounts,hiring,httpapi,jobs,schedule,server,sharepage}/*.go', '!$test']
          deny:
            - { pkg: understudy/server/internal/hiring, desc: hiring is in a higher layer }
            - { pkg: understudy/server/internal/jobs, desc: jobs is in a higher layer }
            - { pkg: understudy/server/internal/schedule, desc: schedule is in a higher layer }
            - { pkg: understudy/server/internal/sharepage, desc: sharepage is in a higher layer }
        base-features:
          files: ['**/server/internal/{auth,moderation,notifications,photos,plans,profiles,realtime,venues}/*.go', '!$test']
          deny:
            - { pkg: understudy/server/internal/chat, desc: chat is in a higher layer }
            - { pkg: understudy/server/internal/matching, desc: matching is in a higher layer }
            - { pkg: understudy/server/internal/payments, desc: payments is in a higher layer }
            - { pkg: understudy/server/internal/ratings, desc: ratings is in a higher layer }
        foundation:
          files: ['**/server/internal/{api,apperror,config,convert,db,geo,jobmodel,locale,mail,postgres,ratelimit}/*.go', '!$test']
          list-mode: lax
          allow:
            - understudy/server/internal/api
            - understudy/server/internal/apperror
            - understudy/server/internal/config
            - understudy/server/internal/convert
            - understudy/server/internal/db
            - understudy/server/internal/geo
          deny:
            - { pkg: understudy/server/internal, desc: the foundation does not depend on features }
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: (^dev/|_test\.go$)
        linters: [gosec]
      # A test client's methods are named after the operations that they call.
      - path: ^dev/servertest/
        text: '^exported: '
      # servertest.User.Read closes the body.
      - path: (^dev/servertest/|_test\.go$)
        linters: [bodyclose]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
