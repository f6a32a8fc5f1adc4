package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestParseArgumentsNamesMistake(t *testing.T) {
	for expectedMessage, arguments := range map[string][]string{
		"COMMAND is required":             {},
		`unknown command "ban"`:           {"ban"},
		"list-reports takes no arguments": {"list-reports", "all"},
		"flags precede the command":       {"suspend-user", uuid.NewString(), "-note", "spam"},
		"-operator is required":           {"-operator", "", "suspend-user", uuid.NewString()},
		`ID "42" is not a UUID`:           {"-operator", "ada", "suspend-user", "42"},
	} {
		_, err := parseArguments(arguments)

		require.ErrorContains(t, err, expectedMessage)
	}
}
