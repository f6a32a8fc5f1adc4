package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os/user"

	"github.com/google/uuid"
)

type commandRequest struct {
	command  string
	targetID uuid.UUID
	operator string
	note     string
}

func parseArguments(arguments []string) (commandRequest, error) {
	var request commandRequest
	flags := flag.NewFlagSet("admin", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&request.operator, "operator", getUsername(), "")
	flags.StringVar(&request.note, "note", "", "")
	if err := flags.Parse(arguments); err != nil {
		return request, err
	}
	request.command = flags.Arg(0)
	_, isList := listCommands[request.command]
	_, isAction := actionCommands[request.command]
	switch {
	case request.command == "":
		return request, errors.New("COMMAND is required")
	case isList && flags.NArg() == 1:
		return request, nil
	case isList:
		return request, fmt.Errorf("%s takes no arguments", request.command)
	case !isAction:
		return request, fmt.Errorf("unknown command %q", request.command)
	case flags.NArg() != 2:
		return request, fmt.Errorf("%s takes exactly one ID, and flags precede the command", request.command)
	case request.operator == "":
		return request, errors.New("-operator is required because the current user has no name")
	}
	var err error
	if request.targetID, err = uuid.Parse(flags.Arg(1)); err != nil {
		return request, fmt.Errorf("ID %q is not a UUID", flags.Arg(1))
	}
	return request, nil
}

// getUsername returns "" if the process runs under a user id without a name.
func getUsername() string {
	currentUser, err := user.Current()
	if err != nil {
		return ""
	}
	return currentUser.Username
}
