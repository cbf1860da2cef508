package faulttest

import (
	"bytes"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/postgres/postgrestest"
)

// process is a child process that listens on a loopback address.
type process struct {
	t       *testing.T
	address string
	command *exec.Cmd
	output  bytes.Buffer
}

func startProcess(t *testing.T, address string, command *exec.Cmd) *process {
	t.Helper()
	child := &process{t: t, address: address, command: command}
	command.Stdout, command.Stderr = &child.output, &child.output
	require.NoError(t, command.Start())
	t.Cleanup(child.kill)
	apitest.WaitUntil(t, command.Path+" listens", child.isListening)
	return child
}

func (child *process) isListening() bool {
	connection, err := net.Dial("tcp", child.address)
	return err == nil && connection.Close() == nil
}

func (child *process) sendSignal(signal syscall.Signal) {
	child.t.Helper()
	require.NoError(child.t, child.command.Process.Signal(signal))
}

// kill ignores errors, because the process may already have ended.
func (child *process) kill() {
	_ = child.command.Process.Kill()
	_ = child.command.Wait()
}

// startRedis starts an empty Redis without persistence.
func startRedis(t *testing.T, port string) *process {
	t.Helper()
	command := exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir())
	return startProcess(t, "127.0.0.1:"+port, command)
}

// startServerWithRedis returns a server, its private Redis, and the port of that Redis.
func startServerWithRedis(t *testing.T, overrides ...apitest.Environment) (*apitest.Server, *process, string) {
	t.Helper()
	port := postgrestest.FindFreePort(t)
	redis := startRedis(t, port)
	return apitest.StartServer(t, append(overrides, apitest.Environment{"REDIS_URL": "redis://" + redis.address})...), redis, port
}

// startReplicaProcess runs the production binary on server's database and Redis.
func startReplicaProcess(t *testing.T, server *apitest.Server) *process {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binaryPath, "awning/server/cmd/server").CombinedOutput()
	require.NoError(t, err, "%s", output)

	address := "127.0.0.1:" + postgrestest.FindFreePort(t)
	command := exec.Command(binaryPath)
	command.Env = append(os.Environ(), "LISTEN_ADDRESS="+address,
		"SMTP_HOST=127.0.0.1", "SMTP_PORT="+postgrestest.FindFreePort(t), "SMTP_FROM=awning@example.com")
	for name, value := range server.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return startProcess(t, address, command)
}
