package seed

import (
	"time"

	"understudy/server/internal/api"
)

const historyWeekCount = 24

// addHistory adds two completed and rated bookings for each weekend of the last six months.
func addHistory(t *timeline, u users) {
	type booking struct {
		booker, performer *user
		job               template
	}
	fridayBookings := []booking{
		{u.ana, u.kiran, fridayDJ},
		{u.rosa, u.carys, soulBass},
		{u.owen, u.mina, pitDrums},
		{u.rosa, u.lena, gardenSax},
		{u.rosa, u.idris, receptionKeys},
	}
	saturdayBookings := []booking{
		{u.rosa, u.jude, weddingDrums},
		{u.owen, u.jude, salsaPercussion},
		{u.rosa, u.jude, awardsDrums},
	}
	stars := []int32{5, 5, 5, 4, 5, 5, 5}

	for weekIndex := range historyWeekCount {
		friday := getNextWeekday(t.getPastDate(15+7*weekIndex), time.Friday)
		releaseTime := friday.Add(3*day + 9*time.Hour)
		t.addBackgroundWork(releaseTime)
		weekend := []booking{
			fridayBookings[weekIndex%len(fridayBookings)],
			saturdayBookings[weekIndex%len(saturdayBookings)],
		}
		for dayIndex, b := range weekend {
			// Older fees are lower, so that the monthly totals differ.
			b.job.feePounds -= int64(weekIndex/3) * 10
			script := b.booker.postJob(friday.Add(-38*time.Hour), b.job, friday.AddDate(0, 0, dayIndex)).
				bookPerformer(b.performer, "")
			script.nextTime = releaseTime
			script.rateBooking(b.booker, stars[weekIndex%len(stars)]).
				rateBooking(b.performer, stars[(weekIndex+4)%len(stars)])
		}
	}
}

// addRecentJobs adds the last week's jobs, each of which ended differently.
func addRecentJobs(t *timeline, u users) {
	postTime := t.getPastDate(9).Add(10 * time.Hour)

	// The first offer expires, the second is declined and the third is accepted.
	u.owen.postJob(postTime, salsaPercussion, t.getPastDate(6)).
		createOffer(u.theo, 0, u.mina, u.jude).payOffer().
		waitUntil(postTime.Add(3 * time.Hour)).declineOffer(u.mina).acceptOffer(u.jude).
		waitUntil(t.getPastDate(4))

	// The fee waits for the performer's payout details.
	u.rosa.postJob(postTime, frontOfHouse, t.getPastDate(5)).
		createOffer(u.sam, 0).failPayment().payOffer().acceptOffer(u.sam).
		waitUntil(t.getPastDate(3))

	u.jude.postJob(postTime, soulBass, t.getPastDate(5)).bookPerformer(u.carys, "")

	// The job expires with an applicant.
	u.rosa.postJob(postTime, backingVocals, t.getPastDate(4)).createApplication(u.jude, "")

	u.owen.postJob(postTime, pitDrums, t.getPastDate(3)).bookPerformer(u.jude, "").
		waitUntil(t.getPastDate(2).Add(10*time.Hour)).
		openDispute(api.DisputeReasonLate, "The stage manager's report says that the overture started without drums.")
}
