package servertest

import "understudy/server/internal/api"

func (s *Server) TryLogIn(email, password string) *Response {
	return s.Anonymous.Read(s.Anonymous.API.LogIn(s.T.Context(), api.LoginRequest{Email: email, Password: password}))
}

// LogIn starts another session of an account that has the default password.
func (s *Server) LogIn(email string) *User {
	return s.NewUser(Decode[api.Session](s.TryLogIn(email, Password)))
}

func (u *User) LogOut() {
	u.Read(u.API.LogOut(u.T.Context())).RequireSuccess()
}

func (s *Server) TryRequestPhoneCode(phone string) *Response {
	return s.Anonymous.Read(s.Anonymous.API.RequestPhoneCode(s.T.Context(), api.PhoneCodeRequest{Phone: phone}))
}

// RequestPhoneCode returns the code that the server sent to phone.
func (s *Server) RequestPhoneCode(phone string) string {
	return s.Codes.GetLatestCode(Decode[api.CodeDelivery](s.TryRequestPhoneCode(phone)).Phone)
}

func (s *Server) TryVerifyPhoneCode(phone, code string) *Response {
	request := api.VerifyPhoneRequest{Phone: phone, Code: code}
	return s.Anonymous.Read(s.Anonymous.API.VerifyPhoneCode(s.T.Context(), request))
}

// VerifyPhone requests a code for phone and enters it.
func (s *Server) VerifyPhone(phone string) api.PhoneVerification {
	return Decode[api.PhoneVerification](s.TryVerifyPhoneCode(phone, s.RequestPhoneCode(phone)))
}

func (u *User) TrySetPhone(phone, code string) *Response {
	return u.Read(u.API.SetPhone(u.T.Context(), api.VerifyPhoneRequest{Phone: phone, Code: code}))
}

// SetPhone requests a code for phone and adds the number to the account.
func (u *User) SetPhone(phone string) api.User {
	return Decode[api.User](u.TrySetPhone(phone, u.Server.RequestPhoneCode(phone)))
}
