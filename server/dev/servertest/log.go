package servertest

import (
	"regexp"
	"strings"
	"sync"
	"time"

	"github.com/stretchr/testify/require"
)

// LogBuffer is an io.Writer that a test may read while the server writes.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// WaitForMatch waits until the log matches pattern, and returns the first capture group.
func (b *LogBuffer) WaitForMatch(t TB, pattern string) string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(
		t,
		func() bool { return expression.MatchString(b.String()) },
		30*time.Second,
		5*time.Millisecond,
		"log:\n%s",
		b,
	)
	return expression.FindStringSubmatch(b.String())[1]
}
