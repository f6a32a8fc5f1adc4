package seed

import "time"

// addOpenJobs adds the jobs in the feed, with applications in each status.
func addOpenJobs(t *timeline, u users) {
	u.rosa.postJob(t.now.Add(-40*time.Minute), weddingDrums, t.getFutureDate(0)).
		waitUntil(t.now.Add(-39*time.Minute)).
		createApplication(u.jude, "I'm free and the kit is in the car.").
		createApplication(u.mina, "I read charts and can be there by six.")

	u.ana.postJob(t.now.Add(-5*time.Hour), fridayDJ, getNextWeekday(t.getFutureDate(0), time.Friday)).
		createApplication(u.kiran, "Happy to do this one again.").
		sendMessages(u.kiran, "Great. There is a fortieth in, so plenty of noughties please.", "Say no more.")

	u.rosa.postJob(t.now.Add(-20*time.Minute), jazzSinger, t.getFutureDate(1)).
		createApplication(u.carys, "I have sung with this trio before and have my own pad.")

	u.owen.postJob(t.now.Add(-7*time.Hour), frontOfHouse, t.getFutureDate(1)).
		createApplication(u.sam, "I know the room and the desk.")

	u.owen.postJob(t.now.Add(-26*time.Hour), backingVocals, t.getFutureDate(4)).
		createApplication(u.jude, "Tenor, and quick with harmonies.").
		changeStartTime("19:30").
		waitUntil(t.now.Add(-2*time.Hour)).
		sendMessages(u.jude, "Thanks, Jude. Could you make a run-through at five?")

	u.owen.postJob(t.now.Add(-2*day), pitDrums, t.getFutureDate(5)).
		createApplication(u.jude, "").withdrawApplication(u.jude).
		createApplication(u.mina, "I played this show in the spring.")

	u.owen.postJob(t.now.Add(-4*time.Hour), comedyCompere, t.getFutureDate(2))
	u.ana.postJob(t.now.Add(-day), quizHost, getNextWeekday(t.getFutureDate(1), time.Tuesday))
	u.owen.postJob(t.now.Add(-day), cabaretDancer, t.getFutureDate(6))
	u.jude.postJob(t.now.Add(-day), pubGuitar, t.getFutureDate(9))
	u.owen.postJob(t.now.Add(-3*day), ceilidhBand, t.getFutureDate(12))
}

// addOffers adds two paid offers with offer queues. They stay pending for almost two hours.
func addOffers(t *timeline, u users) {
	u.owen.postJob(t.now.Add(-6*time.Hour), salsaPercussion, t.getFutureDate(7)).
		createApplication(u.jude, "Loved the last one. Count me in.").
		createApplication(u.mina, "I have congas and timbales.").
		waitUntil(t.now.Add(-9*time.Minute)).
		createOffer(u.jude, 20, u.mina).payOffer()

	u.rosa.postJob(t.now.Add(-15*time.Minute), soulBass, t.getFutureDate(3)).
		createOffer(u.carys, 0, u.idris).payOffer()
}

// addBookings adds confirmed bookings, and one cancellation by each party.
func addBookings(t *timeline, u users) {
	u.rosa.postJob(t.now.Add(-2*day), awardsDrums, t.getFutureDate(2)).
		createApplication(u.mina, "").
		bookPerformer(u.jude, "Free that night, and my dinner suit is back from the cleaner.").
		waitUntil(t.now.Add(-time.Hour)).
		sendMessages(u.jude,
			"You've saved us. Two sets of an hour, with walk-up stings between the awards.",
			"Is there a riser, or am I on the floor?",
			"Floor, so bring a rug.")

	u.rosa.postJob(t.now.Add(-4*day), gardenSax, t.getFutureDate(8)).
		bookPerformer(u.lena, "I can bring a battery speaker for the lawn.").
		sendMessages(u.lena, "Perfect. If it rains we move into the glasshouse.")

	u.owen.postJob(t.now.Add(-5*day), pitDrums, t.getFutureDate(15)).
		createOffer(u.theo, 0).cancelOffer().
		bookPerformer(u.jude, "")

	u.owen.postJob(t.now.Add(-4*day), pitDrums, t.getFutureDate(16)).
		createApplication(u.jude, "").
		bookPerformer(u.mina, "")

	u.rosa.postJob(t.now.Add(-6*day), weddingDrums, t.getFutureDate(10)).
		bookPerformer(u.jude, "").
		waitUntil(t.now.Add(-3*day)).
		sendMessages(u.jude,
			"Sorry, Jude. The couple have moved the wedding to next year.",
			"These things happen. Keep me in mind.").
		cancelJob()

	u.rosa.postJob(t.now.Add(-5*day), receptionKeys, t.getFutureDate(11)).
		bookPerformer(u.idris, "").
		waitUntil(t.now.Add(-90*time.Minute)).
		cancelBooking(u.idris, u.lena)
}
