package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
)

func (u *User) ListThreadPage(params api.ListThreadsParams) api.ThreadPage {
	return Decode[api.ThreadPage](u.Read(u.API.ListThreads(u.T.Context(), &params)))
}

func (u *User) ListThreads() []api.Thread {
	return u.ListThreadPage(api.ListThreadsParams{}).Items
}

func (u *User) TryOpenThread(jobID, performerID uuid.UUID) *Response {
	return u.Read(u.API.OpenThread(u.T.Context(), api.ThreadRequest{JobID: jobID, PerformerID: performerID}))
}

func (u *User) OpenThread(jobID, performerID uuid.UUID) api.Thread {
	return Decode[api.Thread](u.TryOpenThread(jobID, performerID))
}

func (u *User) TryGetThread(threadID uuid.UUID) *Response {
	return u.Read(u.API.GetThread(u.T.Context(), threadID))
}

func (u *User) GetThread(threadID uuid.UUID) api.Thread {
	return Decode[api.Thread](u.TryGetThread(threadID))
}

func (u *User) TryListMessages(threadID uuid.UUID, params api.ListMessagesParams) *Response {
	return u.Read(u.API.ListMessages(u.T.Context(), threadID, &params))
}

// ListMessages returns the 50 newest messages and events, newest first.
func (u *User) ListMessages(threadID uuid.UUID) []api.Message {
	return Decode[api.MessagePage](u.TryListMessages(threadID, api.ListMessagesParams{Limit: new(int32(50))})).Items
}

func (u *User) TryMarkThreadRead(threadID uuid.UUID, sequence int64) *Response {
	return u.Read(u.API.MarkThreadRead(u.T.Context(), threadID, api.ReadThreadRequest{Sequence: sequence}))
}

func (u *User) MarkThreadRead(threadID uuid.UUID, sequence int64) {
	u.TryMarkThreadRead(threadID, sequence).RequireSuccess()
}

// NewMessageFrame returns a message.send frame with a new id.
func NewMessageFrame(threadID uuid.UUID, text string) api.MessageSendFrame {
	return api.MessageSendFrame{
		Type:     api.MessageSendFrameTypeMessageSend,
		ID:       uuid.New(),
		ThreadID: threadID,
		Text:     &text,
	}
}

// SendMessage sends text through a new socket and returns the acknowledged message.
func (u *User) SendMessage(threadID uuid.UUID, text string) api.Message {
	return u.ConnectSocket().SendMessage(NewMessageFrame(threadID, text))
}

// SendPhoto is SendMessage for an uploaded photo.
func (u *User) SendPhoto(threadID, photoID uuid.UUID) api.Message {
	frame := NewMessageFrame(threadID, "")
	frame.PhotoID = &photoID
	return u.ConnectSocket().SendMessage(frame)
}
