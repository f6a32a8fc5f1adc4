package mail

import (
	"context"
	"log/slog"

	"github.com/riverqueue/river"
)

// OperatorTask mails the operator. Its row outlives an account deletion, so Subject and Body
// identify users and content by id only.
type OperatorTask struct {
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Kind implements river.JobArgs.
func (OperatorTask) Kind() string { return "mail_operator" }

// OperatorWorker mails each OperatorTask to Address. With a nil Sender it logs the task instead.
type OperatorWorker struct {
	river.WorkerDefaults[OperatorTask]

	Sender  Sender
	Address string
	Logger  *slog.Logger
}

// Work implements river.Worker.
func (w *OperatorWorker) Work(ctx context.Context, task *river.Job[OperatorTask]) error {
	if w.Sender == nil {
		w.Logger.WarnContext(ctx, "operator mail not sent because SMTP_HOST is unset", "subject", task.Args.Subject)
		return nil
	}
	return w.Sender.Send(ctx, Message{To: w.Address, Subject: task.Args.Subject, Body: task.Args.Body})
}
