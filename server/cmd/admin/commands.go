package main

import (
	"context"
	"encoding/json"
	"io"

	"github.com/google/uuid"

	"understudy/server/internal/accounts"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/hiring"
	"understudy/server/internal/moderation"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

var listCommands = map[string]func(*db.Queries, context.Context) ([][]byte, error){
	"list-reports":  (*db.Queries).ListOpenReportsAsJSON,
	"list-disputes": (*db.Queries).ListUnresolvedDisputesAsJSON,
	"list-payments": (*db.Queries).ListUnsettledPaymentsAsJSON,
	"list-actions":  (*db.Queries).ListAdminActionsAsJSON,
}

var actionCommands = map[string]func(ctx context.Context, tx *postgres.Tx, targetID uuid.UUID) error{
	"resolve-report": moderation.ResolveReport,
	"suspend-user":   accounts.SuspendUser,
	"reinstate-user": accounts.ReinstateUser,
	"delete-user":    accounts.DeleteUser,
	"retry-payment":  payments.RetryPayment,
	"release-dispute": func(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID) error {
		return hiring.DecideDispute(ctx, tx, bookingID, db.SettlementTypeRelease)
	},
	"refund-dispute": func(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID) error {
		return hiring.DecideDispute(ctx, tx, bookingID, db.SettlementTypeRefund)
	},
}

func runCommand(ctx context.Context, database *postgres.Database, request commandRequest, output io.Writer) error {
	listRows, isList := listCommands[request.command]
	if !isList {
		return runAction(ctx, database, request)
	}
	rows, err := listRows(database.Queries, ctx)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(convert.Slice(rows, func(row []byte) json.RawMessage { return row }))
}

// runAction commits the action and its audit record together.
func runAction(ctx context.Context, database *postgres.Database, request commandRequest) error {
	return database.RunTx(ctx, func(tx *postgres.Tx) error {
		if err := actionCommands[request.command](ctx, tx, request.targetID); err != nil {
			return err
		}
		return tx.CreateAdminAction(ctx, db.CreateAdminActionParams{
			Operator:  request.operator,
			Action:    request.command,
			TargetID:  request.targetID,
			Note:      request.note,
			CreatedAt: tx.Now,
		})
	})
}
