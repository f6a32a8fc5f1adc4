package servertest

import "understudy/server/internal/api"

func (u *User) ListSchedule() []api.ScheduleItem {
	return Decode[api.ScheduleItemPage](u.Read(u.API.ListSchedule(u.T.Context(), nil))).Items
}

func (u *User) TryListScheduleMonth(month string) *Response {
	return u.Read(u.API.ListScheduleMonth(u.T.Context(), month))
}

func (u *User) ListScheduleMonth(month string) []api.ScheduleItem {
	return Decode[api.ScheduleItemList](u.TryListScheduleMonth(month)).Items
}

func (u *User) GetDashboard() api.Dashboard {
	return Decode[api.Dashboard](u.Read(u.API.GetDashboard(u.T.Context())))
}
