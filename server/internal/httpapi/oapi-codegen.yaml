package: httpapi
output: server.gen.go
generate:
  fiber-server: true
  strict-server: true
additional-imports:
  - package: awning/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # These are plain Fiber handlers: a push decodes row by row, and a socket takes the connection.
  exclude-operation-ids: [pushRows, openSocket]
compatibility:
  always-prefix-enum-values: true
