// Command admin is the operator's tool. It needs only DATABASE_URL; a running server carries out
// the settlements and notifications that its actions enqueue.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"time"

	"understudy/server/internal/postgres"
)

const usage = `Usage: admin [-operator NAME] [-note TEXT] COMMAND [ID]

Lists, printed as JSON, oldest or most urgent first:
  list-reports                 unresolved reports with their content
  list-disputes                open and contested disputes
  list-payments                holds and settlements that the provider has not confirmed
  list-actions                 the audit log

Actions, recorded in the audit log:
  resolve-report REPORT_ID     close a report
  suspend-user USER_ID         sign a user out and refuse their sign-in
  reinstate-user USER_ID       end a suspension
  delete-user USER_ID          erase an account whose owner cannot sign in; irreversible
  release-dispute BOOKING_ID   decide a dispute for the performer
  refund-dispute BOOKING_ID    decide a dispute for the booker
  retry-payment PAYMENT_ID     attempt an unconfirmed hold or settlement again

Flags:
  -operator NAME               who acts (default: your user name)
  -note TEXT                   why; it outlives account deletion, so use no personal data
`

func main() {
	request, err := parseArguments(os.Args[1:])
	if errors.Is(err, flag.ErrHelp) {
		fmt.Print(usage)
		return
	}
	if err != nil {
		fmt.Fprintf(os.Stderr, "admin: %v\n\n%s", err, usage)
		os.Exit(2)
	}
	if err := runAdmin(context.Background(), request); err != nil {
		fmt.Fprintf(os.Stderr, "admin: %s: %v\n", request.command, err)
		os.Exit(1)
	}
}

func runAdmin(ctx context.Context, request commandRequest) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is required")
	}
	database, err := postgres.Open(ctx, databaseURL, time.Now)
	if err != nil {
		return err
	}
	defer database.Close()
	return runCommand(ctx, database, request, os.Stdout)
}
