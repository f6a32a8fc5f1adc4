package fakes

import (
	"context"
	"regexp"
	"sync"
	"time"

	"understudy/server/internal/plans"
)

// SubscriptionPeriod is how long an active subscription lasts from each verification.
const SubscriptionPeriod = 30 * 24 * time.Hour

var receiptPattern = regexp.MustCompile(`^dev-receipt:([0-9a-f-]{36}):(pro|free)$`)

// ReceiptVerifier is a plans.ReceiptVerifier. The receipt dev-receipt:<subscription id>:pro is an
// active subscription, and dev-receipt:<subscription id>:free is a lapsed one.
type ReceiptVerifier struct {
	clock        *Clock
	cancelledIDs sync.Map
}

// CancelSubscription makes every later verification report subscriptionID as lapsed.
func (v *ReceiptVerifier) CancelSubscription(subscriptionID string) {
	v.cancelledIDs.Store(subscriptionID, true)
}

// VerifyReceipt implements plans.ReceiptVerifier.
func (v *ReceiptVerifier) VerifyReceipt(_ context.Context, receipt string) (plans.Subscription, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return plans.Subscription{}, plans.ErrReceiptInvalid
	}
	subscriptionID, plan := match[1], match[2]
	if _, isCancelled := v.cancelledIDs.Load(subscriptionID); isCancelled || plan == "free" {
		return plans.Subscription{ID: subscriptionID, ExpiresAt: v.clock.Now().Add(-time.Minute)}, nil
	}
	return plans.Subscription{ID: subscriptionID, ExpiresAt: v.clock.Now().Add(SubscriptionPeriod)}, nil
}
