package mail

import (
	"context"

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

// RegisterWorkers adds the worker that delivers each OperatorTask to operatorEmail.
func RegisterWorkers(workers *river.Workers, sender Sender, operatorEmail string) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, task *river.Job[OperatorTask]) error {
		return sender.Send(ctx, Message{To: operatorEmail, Subject: task.Args.Subject, Body: task.Args.Body})
	}))
}
