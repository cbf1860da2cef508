// Package faulttest tests the outcomes that docs/deployment.md promises when a replica, PostgreSQL
// or Redis fails. It starts private instances, so it needs initdb and redis-server.
package faulttest
