package jobmodel

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGetActName(t *testing.T) {
	tests := []struct {
		actKind      string
		skill        *string
		expectedName string
	}{
		{"dj", nil, "DJ"},
		{"musician", new("musician_double_bass"), "Double bass"},
		{"singer", new("singer_jazz"), "Jazz singer"},
		{"dj", new("dj_wedding"), "Wedding DJ"},
		{"host", new("host_mc"), "MC"},
	}
	for _, test := range tests {
		t.Run(test.expectedName, func(t *testing.T) {
			require.Equal(t, test.expectedName, GetActName(test.actKind, test.skill))
		})
	}
}
