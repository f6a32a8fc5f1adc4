package faulttest

import (
	"flag"
	"log"
	"testing"

	"pgregory.net/rapid"
)

// TestMain makes the property test short and repeatable. Command-line flags take precedence, as in
// go test ./dev/faulttest -run Random -rapid.seed=0 -rapid.checks=500.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{
		"rapid.seed":       "1",
		"rapid.checks":     "12",
		"rapid.steps":      "50",
		"rapid.nofailfile": "true",
	} {
		if err := flag.Set(name, value); err != nil {
			log.Fatalf("set flag %s: %v", name, err)
		}
	}
	m.Run()
}

func TestRandomSequencesKeepStatusesAndMoneyConsistent(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		machine := newStateMachine(t)

		t.Repeat(rapid.StateMachineActions(machine))

		requireConsistentEnd(machine.server)
	})
}
