-- name: CreateAdminAction :exec
INSERT INTO admin_actions (operator, action, target_id, note, created_at)
VALUES (@operator, @action, @target_id, @note, @created_at);

-- name: ListAdminActionsAsJSON :many
SELECT row_to_json(admin_actions) FROM admin_actions ORDER BY id;

-- name: ListOpenReportsAsJSON :many
SELECT row_to_json(reports) FROM reports WHERE resolved_at IS NULL ORDER BY created_at;

-- name: ListUnresolvedDisputesAsJSON :many
SELECT row_to_json(unresolved) FROM (
    SELECT disputes.*, bookings.job_id, bookings.booker_id, bookings.performer_id,
        bookings.fee_minor, bookings.currency,
        bookings.starts_at, bookings.en_route_at
    FROM disputes
    JOIN bookings ON bookings.id = disputes.booking_id
    WHERE disputes.status IN ('open', 'contested')
    ORDER BY disputes.deadline_at
) AS unresolved;

-- name: ListUnsettledPaymentsAsJSON :many
-- The provider has not confirmed the hold, or the settlement that a transition chose.
SELECT row_to_json(payment_details) FROM payment_details
WHERE status IN ('pending', 'held') AND (status = 'pending' OR settlement_type IS NOT NULL)
ORDER BY created_at;
