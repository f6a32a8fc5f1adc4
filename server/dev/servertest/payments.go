package servertest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/fakes"
	"understudy/server/internal/api"
)

func (u *User) ListPayments() []api.Payment {
	return Decode[api.PaymentPage](u.Read(u.API.ListPayments(u.T.Context(), nil))).Items
}

func (u *User) TryGetPaymentByID(paymentID uuid.UUID) *Response {
	return u.Read(u.API.GetPayment(u.T.Context(), paymentID))
}

// GetPayment returns the latest payment for bookingID.
func (u *User) GetPayment(bookingID uuid.UUID) api.Payment {
	u.T.Helper()
	for _, payment := range u.ListPayments() {
		if payment.BookingID == bookingID {
			return payment
		}
	}
	u.T.Fatalf("user %s has no payment for booking %s", u.ID, bookingID)
	return api.Payment{}
}

// TrySetPayoutAccount sends valid bank details whose account number ends in 5678.
func (u *User) TrySetPayoutAccount(edits ...func(*api.PayoutAccountRequest)) *Response {
	request := api.PayoutAccountRequest{
		ID:            uuid.New(),
		AccountHolder: u.DisplayName,
		AccountNumber: "12345678",
		BankCode:      new("20-00-00"),
	}
	for _, editRequest := range edits {
		editRequest(&request)
	}
	return u.Read(u.API.SetPayoutAccount(u.T.Context(), request))
}

func (u *User) SetPayoutAccount(edits ...func(*api.PayoutAccountRequest)) api.User {
	return Decode[api.User](u.TrySetPayoutAccount(edits...))
}

// ListTransfers returns what the provider has done with the fee of bookingID, oldest first.
func (s *Server) ListTransfers(bookingID uuid.UUID) []fakes.PaymentOperationType {
	s.T.Helper()
	operations, err := s.Payments.ListOperations(s.T.Context())
	require.NoError(s.T, err)
	transfers := []fakes.PaymentOperationType{}
	for _, operation := range operations {
		if operation.BookingID == bookingID {
			transfers = append(transfers, operation.Type)
		}
	}
	return transfers
}
