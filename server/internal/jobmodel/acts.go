package jobmodel

import (
	"strings"

	"understudy/server/internal/api"
)

var actKindNames = map[api.ActKind]string{
	api.ActKindMusician: "Musician",
	api.ActKindSinger:   "Singer",
	api.ActKindBand:     "Band",
	api.ActKindDj:       "DJ",
	api.ActKindDancer:   "Dancer",
	api.ActKindComedian: "Comedian",
	api.ActKindHost:     "Host",
	api.ActKindCrew:     "Crew",
	api.ActKindOther:    "Performer",
}

// skillNames holds the names that GetActName cannot derive from the skill's value.
var skillNames = map[api.Skill]string{
	api.SkillSingerLeadVocals:            "Lead vocals",
	api.SkillSingerBackingVocals:         "Backing vocals",
	api.SkillBandStringQuartet:           "String quartet",
	api.SkillComedianStandUp:             "Stand-up comedian",
	api.SkillComedianCompere:             "Compère",
	api.SkillHostMc:                      "MC",
	api.SkillHostToastmaster:             "Toastmaster",
	api.SkillHostAuctioneer:              "Auctioneer",
	api.SkillOtherChildrensEntertainment: "Children’s entertainment",
}

// GetActName returns the English name of skill, such as "Drums" or "Jazz singer", or that of
// actKind when skill is nil.
func GetActName(actKind string, skill *string) string {
	actKindName := actKindNames[api.ActKind(actKind)]
	if skill == nil {
		return actKindName
	}
	if name, ok := skillNames[api.Skill(*skill)]; ok {
		return name
	}
	words := strings.ReplaceAll(strings.TrimPrefix(*skill, actKind+"_"), "_", " ")
	name := strings.ToUpper(words[:1]) + words[1:]
	switch api.ActKind(actKind) {
	case api.ActKindMusician, api.ActKindCrew, api.ActKindOther:
		return name
	default:
		return name + " " + strings.Replace(actKind, "dj", "DJ", 1)
	}
}
