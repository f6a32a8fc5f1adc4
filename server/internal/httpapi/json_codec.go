package httpapi

import (
	stdjson "encoding/json"
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, which is faster than encoding/json. Requests are still
// decoded by encoding/json, whose error types writeDecodingError reads.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// MarshalWrite avoids copying each response. With UnmarshalRead it implements runtime.StreamingJSONCodec.
func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return json.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return stdjson.NewDecoder(r).Decode(value)
}

// The codec is process-wide and must be set before any request.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
