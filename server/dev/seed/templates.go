package seed

import "understudy/server/internal/api"

type venue struct {
	name, address, town, accessNotes, defaultBring string
}

// template describes a job apart from its date. An end time before the start time is on the next day.
type template struct {
	title                           string
	skill                           api.Skill
	venue                           venue
	arrivalTime, startTime, endTime string
	feePounds                       int64
	bring, notes, dressCode, terms  string
}

var (
	oakBarn = venue{
		name: "Oak Barn", address: "Pool Road, Otley", town: "Otley",
		accessNotes:  "Load in through the side gate. Park behind the marquee.",
		defaultBring: "Own kit and cymbals\nIn-ears; we provide the click",
	}
	millHall = venue{
		name: "Mill Hall", address: "14 Canal Wharf, Leeds", town: "Leeds",
		accessNotes:  "Use the goods lift in the courtyard. Reception has parking permits.",
		defaultBring: "Music stand and light",
	}
	signalBox = venue{
		name: "The Signal Box", address: "3 Station Street, Pudsey", town: "Pudsey",
		accessNotes:  "Ask for the manager at the bar. The booth is upstairs.",
		defaultBring: "USB sticks and headphones",
	}
	cornRooms = venue{
		name: "Corn Rooms", address: "41 Call Lane, Leeds", town: "Leeds",
		accessNotes:  "Stage door is in the alley. Unload there, then move to the multi-storey.",
		defaultBring: "Ear protection",
	}
	lanternTheatre = venue{
		name: "Lantern Theatre", address: "8 Chapel Street, Bradford", town: "Bradford",
		accessNotes: "Sign in at the stage door.", defaultBring: "Pencil for cuts",
	}
	packhorseInn = venue{
		name:        "The Packhorse Inn",
		address:     "62 Town Street, Horsforth",
		town:        "Horsforth",
		accessNotes: "Load in through the beer garden.",
	}
)

var (
	weddingDrums = template{
		title: "Drums for a wedding band", skill: api.SkillMusicianDrums, venue: oakBarn,
		arrivalTime: "18:30", startTime: "21:00", endTime: "01:00", feePounds: 220,
		dressCode: "Black suit, no tie", terms: "Includes travel and a hot meal.",
		notes: "Our drummer has broken a wrist. Soul, funk and pop, with charts for everything.",
	}
	awardsDrums = template{
		title: "Drums for an awards night", skill: api.SkillMusicianDrums, venue: millHall,
		arrivalTime: "17:30", startTime: "20:00", endTime: "23:30", feePounds: 240,
		bring: "Own kit and cymbals\nBrushes for the dinner set", dressCode: "Black tie", terms: "Parking is paid for.",
	}
	pitDrums = template{
		title: "Pit drums for a musical", skill: api.SkillMusicianDrums, venue: lanternTheatre,
		arrivalTime: "18:00", startTime: "19:30", endTime: "22:15", feePounds: 130,
		bring:     "Sticks, brushes and mallets",
		dressCode: "All black",
		notes:     "The kit is in the pit. We send the pad and a conductor video.",
	}
	salsaPercussion = template{
		title: "Percussion for a salsa night", skill: api.SkillMusicianPercussion, venue: cornRooms,
		arrivalTime: "19:00", startTime: "20:30", endTime: "23:30", feePounds: 180,
		bring: "Congas and bongos\nHand percussion", dressCode: "Something bright", notes: "Ten-piece band, two sets.",
	}
	soulBass = template{
		title: "Bass for a soul night", skill: api.SkillMusicianBass, venue: millHall,
		arrivalTime: "19:00", startTime: "20:30", endTime: "23:00", feePounds: 150,
		bring: "Bass and leads; the amp is here", notes: "Stax and Motown in the original keys.",
	}
	gardenSax = template{
		title: "Sax for a garden party", skill: api.SkillMusicianSax, venue: millHall,
		arrivalTime: "13:15", startTime: "14:00", endTime: "17:00", feePounds: 200,
		bring: "Backing tracks and a small speaker", dressCode: "Smart casual",
	}
	receptionKeys = template{
		title: "Keys for a drinks reception", skill: api.SkillMusicianKeys, venue: oakBarn,
		startTime: "15:00", endTime: "17:00", feePounds: 170, bring: "Stage piano and stand", dressCode: "Lounge suit",
	}
	jazzSinger = template{
		title: "Jazz singer, two sets", skill: api.SkillSingerJazz, venue: millHall,
		arrivalTime: "18:30", startTime: "19:00", endTime: "22:00", feePounds: 160,
		bring: "Own microphone\nCharts in your keys", dressCode: "Evening wear", notes: "With the house trio.",
	}
	backingVocals = template{
		title: "Backing vocals for a launch", skill: api.SkillSingerBackingVocals, venue: cornRooms,
		startTime: "19:00",
		endTime:   "22:00",
		feePounds: 120,
		bring:     "In-ears",
		notes:     "Eight songs. Guide tracks go out on booking.",
	}
	fridayDJ = template{
		title: "Friday night DJ", skill: api.SkillDjOpenFormat, venue: signalBox,
		arrivalTime: "21:30", startTime: "22:00", endTime: "02:00", feePounds: 180,
		notes: "Disco and house early, requests after midnight. Two decks and a mixer are in the booth.",
		terms: "Soft drinks are on the house.",
	}
	quizHost = template{
		title: "Pub quiz host", skill: api.SkillHostQuiz, venue: signalBox,
		startTime: "20:00",
		endTime:   "22:00",
		feePounds: 70,
		bring:     "A phone for the music round",
		notes:     "We write the questions.",
	}
	frontOfHouse = template{
		title: "Front of house sound", skill: api.SkillCrewFrontOfHouse, venue: cornRooms,
		startTime: "16:00",
		endTime:   "23:30",
		feePounds: 190,
		bring:     "Headphones and a torch",
		notes:     "Three bands on a 32-channel digital desk.",
	}
	comedyCompere = template{
		title: "Compère for a comedy night", skill: api.SkillComedianCompere, venue: lanternTheatre,
		startTime: "20:00",
		endTime:   "22:30",
		feePounds: 140,
		bring:     "Twenty minutes of material",
		notes:     "Four acts and an interval.",
	}
	cabaretDancer = template{
		title: "Cabaret dancer", skill: api.SkillDancerCabaret, venue: lanternTheatre,
		arrivalTime: "15:00",
		startTime:   "19:30",
		endTime:     "22:00",
		feePounds:   175,
		bring:       "Character shoes",
		notes:       "Three numbers, taught that afternoon.",
	}
	ceilidhBand = template{
		title: "Ceilidh band with caller", skill: api.SkillBandCeilidh, venue: cornRooms,
		startTime: "19:30",
		endTime:   "23:00",
		feePounds: 650,
		bring:     "Instruments; PA and engineer are provided",
		terms:     "One fee for the whole band.",
	}
	pubGuitar = template{
		title: "Guitar for a blues trio", skill: api.SkillMusicianGuitar, venue: packhorseInn,
		startTime: "20:30", endTime: "23:00", feePounds: 90, bring: "Guitar and a small amp",
	}
)
