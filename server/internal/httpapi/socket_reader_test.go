package httpapi

import (
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
)

// FuzzDecodeFrame checks that any payload yields a coded error, a ping or a storable message.
func FuzzDecodeFrame(f *testing.F) {
	const ids = `"id":"0198a6f2-7c1e-4b6a-9d3f-2a5b8c7d9e01","threadId":"0198a6f2-7c1e-4b6a-9d3f-2a5b8c7d9e02"`
	f.Add(`{"type":"ping"}`)
	f.Add(`{"type":"message.send",` + ids + `,"text":"Hello"}`)
	f.Add(`{"type":"message.send",` + ids + `,"text":"\u0000\ud800","photoId":null}`)
	f.Add(`{"type":"message.send","id":7}`)
	f.Add(`null`)
	validator, err := newRequestValidator()
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, payload string) {
		frame, err := decodeFrame([]byte(payload), validator)

		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		if message, ok := frame.(api.MessageSendFrame); ok {
			text := convert.ValueOrZero(message.Text)
			require.True(t, isStorableText(text))
			require.LessOrEqual(t, utf8.RuneCountInString(text), 4000)
			require.NotContains(t, []uuid.UUID{message.ID, message.ThreadID}, uuid.Nil)
		}
	})
}
