// Package release builds and runs the production binary, for tests and benchmarks.
package release

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"

	"adduce/server/internal/config"
)

// MainPackage is the import path of the production binary.
const MainPackage = "adduce/server/cmd/adduce-server"

// BuildBinary compiles the production binary into outputDirectory and returns its path.
func BuildBinary(outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "adduce-server")
	if output, err := exec.Command("go", "build", "-o", path, MainPackage).CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return path, nil
}

// NewCommand returns a command that runs the binary with exactly the variables of environment.
func NewCommand(binaryPath string, environment config.Environment, args ...string) *exec.Cmd {
	command := exec.Command(binaryPath, args...)
	command.Env = []string{"LISTEN_ADDRESS=127.0.0.1:0"}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Server is a running "adduce-server serve".
type Server struct {
	URL     string
	Command *exec.Cmd
}

// StartServer returns once the server has logged its address.
func StartServer(binaryPath string, environment config.Environment) (*Server, error) {
	command := NewCommand(binaryPath, environment, "serve")
	command.Stderr = os.Stderr
	output, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	for lines := bufio.NewScanner(output); lines.Scan(); {
		var entry struct{ Msg, Address string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Msg == "listening" {
			go io.Copy(io.Discard, output)
			return &Server{URL: "http://" + entry.Address, Command: command}, nil
		}
	}
	return nil, fmt.Errorf("the server exited before listening: %w", command.Wait())
}

// Stop sends SIGTERM, and returns an error unless the exit status is 0.
func (s *Server) Stop() error {
	return errors.Join(s.Command.Process.Signal(syscall.SIGTERM), s.Command.Wait())
}
