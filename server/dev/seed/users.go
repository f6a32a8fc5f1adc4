package seed

import (
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

const password = "understudy-dev"

// Login is a seeded account that the dev menu offers.
type Login struct {
	DisplayName string `json:"displayName"`
	Email       string `json:"email"`
	Password    string `json:"password"`
	Description string `json:"description"`
}

// Logins lists the seeded accounts that show the most.
var Logins = convert.Slice([]profile{jude, rosa, mina, ana, theo, sam}, func(p profile) Login {
	return Login{DisplayName: p.name, Email: p.getEmail(), Password: password, Description: p.description}
})

var (
	jude = profile{
		name: "Jude Okafor", description: "Drummer on Pro who also books, with an offer waiting", town: "Leeds",
		isPro: true, isBooker: true, phone: "+441134960101", accountNumber: "20374821",
		skills: []api.Skill{api.SkillMusicianDrums, api.SkillMusicianPercussion, api.SkillSingerBackingVocals},
		bio:    "Fifteen years of weddings, pits and soul nights. I read, play to a click and drive my own kit.",
	}
	rosa = profile{
		name: "Rosa Hale", description: "Band leader on Pro who needs a drummer at short notice", town: "Horsforth",
		isPro: true, isBooker: true, phone: "+441134960102", venues: []venue{oakBarn, millHall},
		bio: "I run a seven-piece function band and book music for weddings across Yorkshire.",
	}
	mina = profile{
		name: "Mina Kowal", description: "Drummer on Free, at the limit of three applications", town: "Ilkley",
		accountNumber: "61150937", skills: []api.Skill{api.SkillMusicianDrums, api.SkillMusicianPercussion},
		bio: "Conservatoire-trained and happiest in a theatre pit. Quick with charts.",
	}
	ana = profile{
		name: "Ana Duarte", description: "Bar manager on Free, at the limits of two jobs and one venue", town: "Pudsey",
		isBooker: true, venues: []venue{signalBox},
		bio: "Manager of The Signal Box. DJs on Fridays, quiz on Tuesdays.",
	}
	theo = profile{
		name: "Theo Brandt", description: "New drummer on Pro, on standby", town: "Harrogate",
		isPro: true, skills: []api.Skill{api.SkillMusicianDrums},
	}
	sam = profile{
		name:        "Sam Whitaker",
		description: "Sound engineer who is owed a fee and has no payout details",
		town:        "Wakefield",
		skills:      []api.Skill{api.SkillCrewFrontOfHouse, api.SkillCrewMonitors},
		bio:         "Front of house and monitors, analogue or digital. I bring my own microphones.",
	}
	owen = profile{
		name: "Owen Pryce", town: "Leeds", isPro: true, isBooker: true, venues: []venue{cornRooms, lanternTheatre},
		bio: "Programmer for Corn Rooms and the Lantern Theatre.",
	}
	lena = profile{
		name: "Lena Park", town: "Chapel Allerton", accountNumber: "48802216",
		skills: []api.Skill{api.SkillMusicianSax, api.SkillMusicianFlute, api.SkillMusicianKeys},
		bio:    "Alto, tenor, flute and keys. Solo sets for receptions, or a seat in your horn section.",
	}
	carys = profile{
		name: "Carys Bell", town: "Bradford", isPro: true, accountNumber: "77301540",
		skills: []api.Skill{api.SkillMusicianBass, api.SkillSingerJazz, api.SkillSingerSoul},
		bio:    "Bassist who sings, or singer who plays bass. Standards, Motown and most things between.",
	}
	idris = profile{
		name: "Idris Cole", town: "Morley", accountNumber: "30958862",
		skills: []api.Skill{api.SkillMusicianBass, api.SkillMusicianKeys},
		bio:    "Keys and five-string bass. Send the set list and I will know it by soundcheck.",
	}
	kiran = profile{
		name: "Kiran Mistry", town: "Shipley", accountNumber: "15629043",
		skills: []api.Skill{api.SkillDjClub, api.SkillDjOpenFormat, api.SkillDjWedding},
		bio:    "Open format, with my own decks, lights and public liability cover.",
	}
)

type users struct {
	jude, rosa, mina, ana, theo, sam, owen, lena, carys, idris, kiran *user
}

func addUsers(t *timeline) users {
	u := users{
		jude: t.addUser(jude), rosa: t.addUser(rosa), mina: t.addUser(mina), ana: t.addUser(ana),
		theo: t.addUser(theo), sam: t.addUser(sam), owen: t.addUser(owen), lena: t.addUser(lena),
		carys: t.addUser(carys), idris: t.addUser(idris), kiran: t.addUser(kiran),
	}
	u.rosa.addFavorites(u.sam, u.idris, u.carys, u.lena, u.jude)
	u.owen.addFavorites(u.theo, u.mina, u.jude)
	u.ana.addFavorites(u.kiran)
	u.jude.addFavorites(u.theo, u.carys, u.mina)
	u.idris.addFavorites(u.lena)
	u.jude.addUnavailableDates(t.getFutureDate(12), t.getFutureDate(13))
	u.jude.startStandby(t.now.Add(-2*time.Hour), 12)
	u.theo.startStandby(t.now.Add(-time.Hour), 24)
	return u
}
