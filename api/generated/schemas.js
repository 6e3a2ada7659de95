// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.

import * as z from "zod";

export const uuidSchema = z.uuid()

export const timestampSchema = z.iso.datetime({ offset: true })

export const errorSchema = z.object({
    "code": z.string().describe("Stable, in snake_case"),
"reason": z.string().describe("Can be shown to a member verbatim"),
"fieldErrors": z.optional(z.object({
    
    }).catchall(z.string()))
    })

export const healthSchema = z.object({
    "status": z.enum(["ok"])
    })

export const emailSchema = z.string().max(254).regex(/^[^\s@,;:<>()"]{1,64}@[^\s@,;:<>()".]+(\.[^\s@,;:<>()".]+)+$/)

export const passwordSchema = z.string().min(8).max(128)

export const fullNameSchema = z.string().min(1).max(100)

export const displayNameSchema = z.string().min(2).max(20)

export const weightKgSchema = z.number().min(30).max(250)

/**
 * @description At most Member.latestBirthYear
 */
export const birthYearSchema = z.int().min(1920).describe("At most Member.latestBirthYear")

export const maxHrSchema = z.int().min(100).max(230)

export const joinCodeSchema = z.string().regex(/^[A-Z0-9]{6}$/)

export const registerRequestSchema = z.object({
    get "email"(){
                return emailSchema
              },
get "password"(){
                return passwordSchema
              },
get "fullName"(){
                return fullNameSchema
              },
get "displayName"(){
                return displayNameSchema
              }
    })

export const loginRequestSchema = z.object({
    get "email"(){
                return emailSchema
              },
"password": z.string().min(1).max(128)
    })

export const forgotPasswordRequestSchema = z.object({
    get "email"(){
                return emailSchema
              }
    })

export const passwordResetFormSchema = z.object({
    "token": z.string().max(200),
"password": z.string().describe("Checked against Password, so that the page can show the error")
    })

export const changePasswordRequestSchema = z.object({
    "currentPassword": z.string().min(1).max(128),
get "newPassword"(){
                return passwordSchema
              }
    })

export const studioSchema = z.object({
    "id": z.uuid(),
"name": z.string(),
"city": z.string(),
"timezone": z.string(),
"hasNumberedBikes": z.boolean()
    })

export const memberSchema = z.object({
    "id": z.uuid(),
"authUid": z.uuid(),
"email": z.string(),
"fullName": z.string(),
"displayName": z.string(),
"photoUrl": z.nullable(z.string()),
"weightKg": z.nullable(z.number()),
"birthYear": z.nullable(z.int()),
"latestBirthYear": z.int().describe("The highest birthYear accepted this year"),
"maxHr": z.nullable(z.int()),
"estimatedMaxHr": z.nullable(z.int().describe("208 - 0.7 x age, rounded; applies while maxHr is null")),
"zoneThresholds": z.nullable(z.array(z.int()).describe("The lowest bpm of zones 2 to 5")),
"units": z.enum(["metric", "imperial"]),
"remindersEnabled": z.boolean(),
"homeStudioId": z.nullable(z.uuid()),
get "homeStudio"(){
                return z.union([studioSchema, z.null()])
              },
"deletionRequestedAt": z.nullable(z.iso.datetime({ offset: true })),
"createdAt": z.iso.datetime({ offset: true })
    })

export const authSessionSchema = z.object({
    "token": z.string(),
get "member"(){
                return memberSchema
              }
    })

export const updateMemberRequestSchema = z.object({
    get "fullName"(){
                return fullNameSchema.optional()
              },
get "displayName"(){
                return displayNameSchema.optional()
              },
get "weightKg"(){
                return z.union([weightKgSchema, z.null()]).optional()
              },
get "birthYear"(){
                return z.union([birthYearSchema, z.null()]).optional()
              },
get "maxHr"(){
                return z.union([maxHrSchema, z.null()]).optional()
              },
"units": z.optional(z.enum(["metric", "imperial"])),
"remindersEnabled": z.optional(z.boolean())
    })

/**
 * @description Incognito overrides the four toggles, which keep their stored values.
 */
export const privacySettingsSchema = z.object({
    "memberId": z.uuid(),
"incognito": z.boolean(),
"showOnLeaderboard": z.boolean(),
"showRealName": z.boolean(),
"showPhoto": z.boolean(),
"showMetricsOnScreen": z.boolean(),
"updatedAt": z.iso.datetime({ offset: true })
    }).describe("Incognito overrides the four toggles, which keep their stored values.")

export const updatePrivacyRequestSchema = z.object({
    "incognito": z.optional(z.boolean()),
"showOnLeaderboard": z.optional(z.boolean()),
"showRealName": z.optional(z.boolean()),
"showPhoto": z.optional(z.boolean()),
"showMetricsOnScreen": z.optional(z.boolean())
    })

export const studioListSchema = z.object({
    get "items"(){
                return z.array(studioSchema)
              }
    })

export const joinStudioRequestSchema = z.object({
    "joinCode": z.string().min(1).max(32).describe("A JoinCode; case, spaces and hyphens are ignored"),
"studioId": z.optional(z.uuid().describe("When given, the code must be this studio's"))
    })

export const instructorSchema = z.object({
    "id": z.uuid(),
"studioId": z.uuid(),
"name": z.string(),
"photoUrl": z.nullable(z.string())
    })

export const communityInstructorSchema = z.object({
    get "instructor"(){
                return instructorSchema
              },
"upcomingClassCount": z.int().describe("In the next 7 days"),
"rideCount": z.int().describe("The member's rides with this instructor")
    })

export const leaderboardEntrySchema = z.object({
    "entryId": z.int().describe("Stable within one leaderboard; not the bike number"),
"label": z.string(),
"photoUrl": z.nullable(z.string()),
"rank": z.int().describe("Ties share a rank"),
"energy": z.number(),
"hidden": z.boolean(),
"isSelf": z.boolean()
    })

export const studioCommunitySchema = z.object({
    get "studio"(){
                return studioSchema
              },
get "instructors"(){
                return z.array(communityInstructorSchema)
              },
"month": z.string().describe("yyyy-MM in the studio's time zone"),
"riderCount": z.int(),
get "entries"(){
                return z.array(leaderboardEntrySchema).describe("The top 50 by energy this month, then the member's own row when it ranks lower")
              }
    })

export const classStateSchema = z.enum(["scheduled", "live", "finished", "cancelled"])

export const bookingFieldsSchema = z.object({
    "id": z.uuid(),
"classId": z.uuid(),
"memberId": z.uuid(),
"bikeNumber": z.nullable(z.int()),
"status": z.enum(["booked", "waitlisted", "cancelled", "checkedIn", "noShow", "attended"]),
"waitlistPos": z.nullable(z.int()),
"waitlistExpiresAt": z.nullable(z.iso.datetime({ offset: true })),
"createdAt": z.iso.datetime({ offset: true }),
"checkedInAt": z.nullable(z.iso.datetime({ offset: true }))
    })

export const bookingSchema = z.lazy(() => bookingFieldsSchema)

export const classFieldsSchema = z.object({
    "id": z.uuid(),
"studioId": z.uuid(),
"instructorId": z.uuid(),
get "instructor"(){
                return instructorSchema
              },
"name": z.string(),
"description": z.nullable(z.string()),
"classType": z.string(),
"room": z.string(),
"startAt": z.iso.datetime({ offset: true }),
"endAt": z.iso.datetime({ offset: true }).describe("The planned end"),
"durationMin": z.int(),
"capacity": z.int(),
"bookedCount": z.int(),
"waitlistCapacity": z.nullable(z.int()),
"waitlistCount": z.int(),
"bookingOpensAt": z.nullable(z.iso.datetime({ offset: true })),
"checkInOpensAt": z.iso.datetime({ offset: true }),
"checkInClosesAt": z.iso.datetime({ offset: true }),
get "state"(){
                return classStateSchema
              },
"startedAt": z.nullable(z.iso.datetime({ offset: true }))
    })

export const classSessionSchema = z.lazy(() => classFieldsSchema).and(z.object({
    get "booking"(){
                return z.union([bookingSchema, z.null()]).describe("The caller's latest booking of this class")
              }
    }))

export const upcomingBookingSchema = z.lazy(() => bookingFieldsSchema).and(z.object({
    get "classSession"(){
                return classSessionSchema
              }
    }))

export const upcomingBookingListSchema = z.object({
    get "items"(){
                return z.array(upcomingBookingSchema)
              }
    })

export const classSessionListSchema = z.object({
    get "items"(){
                return z.array(classSessionSchema)
              }
    })

export const bikeMapSchema = z.object({
    "bikeCount": z.int(),
"columnCount": z.int(),
"unavailableBikeNumbers": z.array(z.int()),
"takenBikeNumbers": z.array(z.int()).describe("The caller's own bike included")
    })

/**
 * @description How often the member\'s waitlist position, or the next one if the member is not on the list, got in during this weekly slot\'s last 10 comparable classes. Given only with at least 4.
 */
export const waitlistOddsSchema = z.object({
    "position": z.int(),
"promotedCount": z.int(),
"classCount": z.int()
    }).describe("How often the member's waitlist position, or the next one if the member is not on the list, got in during this weekly slot's last 10 comparable classes. Given only with at least 4.")

export const classDetailSchema = z.lazy(() => classFieldsSchema).and(z.object({
    get "booking"(){
                return z.union([bookingSchema, z.null()]).describe("The caller's latest booking of this class")
              },
get "bikeMap"(){
                return z.union([bikeMapSchema, z.null()]).describe("Null unless the studio has numbered bikes")
              },
get "waitlistOdds"(){
                return z.union([waitlistOddsSchema, z.null()])
              },
"personalBestEnergy": z.nullable(z.number().describe("The member's best for this classType")),
"ridesWithInstructorCount": z.int(),
"resultId": z.nullable(z.uuid().describe("The member's result of this class"))
    }))

export const bookClassRequestSchema = z.object({
    "classId": z.uuid()
    })

export const pickBikeRequestSchema = z.object({
    "bikeNumber": z.int().min(1).max(500)
    })

export const waitlistDeadlineRequestSchema = z.object({
    "waitlistExpiresAt": z.nullable(z.iso.datetime({ offset: true }).describe("In the future and before the class starts"))
    })

export const notificationSchema = z.object({
    "id": z.uuid(),
"kind": z.enum(["promotion", "reminder", "classChanged", "classCancelled", "waitlistExpired"]),
"title": z.string(),
"body": z.string(),
"classId": z.uuid(),
"createdAt": z.iso.datetime({ offset: true }),
"readAt": z.nullable(z.iso.datetime({ offset: true }))
    })

export const notificationPageSchema = z.object({
    get "items"(){
                return z.array(notificationSchema)
              },
"nextCursor": z.nullable(z.string()),
"unreadCount": z.int()
    })

export const markNotificationsReadRequestSchema = z.object({
    "notificationIds": z.array(z.uuid()).max(500)
    })

export const registerDeviceRequestSchema = z.object({
    "platform": z.enum(["ios", "android"]),
"token": z.string().min(1).max(1024).regex(/^[A-Za-z0-9_:.-]+$/)
    })

export const liveSampleSchema = z.object({
    "classId": z.uuid(),
"memberId": z.uuid(),
"t": z.int().describe("Whole seconds since startedAt"),
"hr": z.nullable(z.int()),
"powerW": z.nullable(z.int()),
"cadenceRpm": z.nullable(z.int()),
"speedKmh": z.nullable(z.number()),
"distanceKm": z.nullable(z.number()),
"calories": z.number(),
"energy": z.number().describe("Cumulative kJ")
    })

export const leaderboardSchema = z.object({
    get "items"(){
                return z.array(leaderboardEntrySchema)
              }
    })

/**
 * @description Cumulative kJ at 0%, 1%, ..., 100% of the ride\'s duration
 */
export const energyCurveSchema = z.array(z.number()).describe("Cumulative kJ at 0%, 1%, ..., 100% of the ride's duration")

export const referenceRideSchema = z.object({
    "resultId": z.uuid(),
"className": z.string(),
"localDate": z.iso.date(),
"durationMin": z.int(),
"energy": z.number(),
get "energyCurve"(){
                return energyCurveSchema.describe("Cumulative kJ at 0%, 1%, ..., 100% of the ride's duration")
              }
    })

export const readingTotalSchema = z.object({
    "sum": z.number(),
"count": z.int().describe("Seconds that have a reading")
    })

export const powerReadingSchema = z.object({
    "t": z.int(),
"powerW": z.int()
    })

export const rideProgressSchema = z.object({
    "lastT": z.nullable(z.int().describe("The latest studio sample that the totals include")),
get "power"(){
                return readingTotalSchema
              },
get "cadence"(){
                return readingTotalSchema
              },
"maxPowerW": z.nullable(z.int()),
get "recentPower"(){
                return z.array(powerReadingSchema).describe("The 5 minutes up to lastT")
              },
get "personalBest"(){
                return z.union([referenceRideSchema, z.null()]).describe("The best earlier ride of this classType")
              },
"resultId": z.nullable(z.uuid().describe("Set once the class has finished"))
    })

export const strapSampleSchema = z.object({
    "recordedAt": z.iso.datetime({ offset: true }).describe("By the server's clock"),
"hr": z.int()
    })

export const strapSampleBatchSchema = z.object({
    get "samples"(){
                return z.array(strapSampleSchema).max(1000)
              }
    })

/**
 * @description Sent on connect and on change.
 */
export const classStateMessageSchema = z.object({
    "type": z.enum(["classState"]),
get "state"(){
                return classStateSchema
              },
"startedAt": z.nullable(z.iso.datetime({ offset: true })),
"serverTime": z.iso.datetime({ offset: true })
    }).describe("Sent on connect and on change.")

/**
 * @description The rider\'s own sample. Sent once per new studio sample, and on connect if under 10 s old.
 */
export const sampleMessageSchema = z.object({
    "type": z.enum(["sample"]),
get "sample"(){
                return liveSampleSchema
              }
    }).describe("The rider's own sample. Sent once per new studio sample, and on connect if under 10 s old.")

/**
 * @description Sent on connect, and when a rider or label changes.
 */
export const leaderboardMessageSchema = z.object({
    "type": z.enum(["leaderboard"]),
get "entries"(){
                return z.array(leaderboardEntrySchema)
              }
    }).describe("Sent on connect, and when a rider or label changes.")

/**
 * @description Sent once per studio batch.
 */
export const rankUpdateMessageSchema = z.object({
    "type": z.enum(["rankUpdate"]),
"entries": z.array(z.array(z.number())).describe("One [entryId, rank, energy] per ranked rider")
    }).describe("Sent once per studio batch.")

/**
 * @description Sent after the rider\'s own change took effect.
 */
export const privacyAppliedMessageSchema = z.object({
    "type": z.enum(["privacyApplied"]),
get "privacy"(){
                return privacySettingsSchema.describe("Incognito overrides the four toggles, which keep their stored values.")
              }
    }).describe("Sent after the rider's own change took effect.")

/**
 * @description Sent after that strap sample is committed. It repeats the client\'s recordedAt unchanged.
 */
export const sampleAckMessageSchema = z.object({
    "type": z.enum(["sampleAck"]),
"recordedAt": z.iso.datetime({ offset: true })
    }).describe("Sent after that strap sample is committed. It repeats the client's recordedAt unchanged.")

/**
 * @description Sent at least every 4 s while no other message is, so that a client can detect a dead connection.
 */
export const heartbeatMessageSchema = z.object({
    "type": z.enum(["heartbeat"]),
"serverTime": z.iso.datetime({ offset: true })
    }).describe("Sent at least every 4 s while no other message is, so that a client can detect a dead connection.")

export const serverMessageSchema = z.union([z.lazy(() => classStateMessageSchema), z.lazy(() => sampleMessageSchema), z.lazy(() => leaderboardMessageSchema), z.lazy(() => rankUpdateMessageSchema), z.lazy(() => privacyAppliedMessageSchema), z.lazy(() => sampleAckMessageSchema), z.lazy(() => heartbeatMessageSchema)])

/**
 * @description A strap sample, about one per second. A backlog goes over HTTP.
 */
export const clientMessageSchema = z.object({
    "type": z.enum(["sample"]),
"recordedAt": z.iso.datetime({ offset: true }),
"hr": z.int()
    }).describe("A strap sample, about one per second. A backlog goes over HTTP.")

export const sessionResultFieldsSchema = z.object({
    "id": z.uuid(),
"classId": z.uuid(),
"memberId": z.uuid(),
"classType": z.string(),
"className": z.string(),
"instructorName": z.string(),
"date": z.iso.datetime({ offset: true }).describe("The class's startAt"),
"localDate": z.iso.date().describe("In the time zone of the class's studio"),
"durationMin": z.int(),
"avgHr": z.nullable(z.int()),
"maxHr": z.nullable(z.int()),
"avgPowerW": z.nullable(z.int()),
"maxPowerW": z.nullable(z.int()),
"avgCadenceRpm": z.nullable(z.int()),
"distanceKm": z.nullable(z.number()),
"calories": z.number(),
"energy": z.number(),
"rank": z.nullable(z.int().describe("Null without bike data")),
"riders": z.int(),
"zoneSeconds": z.array(z.int()).min(5).max(5),
"isPersonalBest": z.boolean().describe("It beat every earlier ride of its classType; the first ride only sets the baseline"),
"isExcludedFromBests": z.boolean()
    })

export const sessionResultSchema = z.lazy(() => sessionResultFieldsSchema)

export const sessionResultPageSchema = z.object({
    get "items"(){
                return z.array(sessionResultSchema)
              },
"nextCursor": z.nullable(z.string())
    })

/**
 * @description One value per second from t = 0, null where there is no reading. Both arrays have the same length.
 */
export const rideSeriesSchema = z.object({
    "powerW": z.array(z.int().nullable()),
"hr": z.array(z.int().nullable())
    }).describe("One value per second from t = 0, null where there is no reading. Both arrays have the same length.")

export const bestEffortSchema = z.object({
    "durationSeconds": z.int().describe("5, 60, 300 or 1200"),
"powerW": z.nullable(z.int())
    })

export const milestoneSchema = z.object({
    "id": z.uuid(),
"memberId": z.uuid(),
"kind": z.enum(["classes", "energy", "pb"]),
"threshold": z.number().describe("A class count, total kJ, or the ride's kJ"),
"classType": z.nullable(z.string().describe("Set for kind pb")),
"resultId": z.uuid(),
"achievedAt": z.iso.datetime({ offset: true }),
"localDate": z.iso.date()
    })

export const sessionResultDetailSchema = z.lazy(() => sessionResultFieldsSchema).and(z.object({
    get "series"(){
                return rideSeriesSchema.describe("One value per second from t = 0, null where there is no reading. Both arrays have the same length.")
              },
get "energyCurve"(){
                return energyCurveSchema.describe("Cumulative kJ at 0%, 1%, ..., 100% of the ride's duration")
              },
get "bestEfforts"(){
                return z.array(bestEffortSchema)
              },
"zoneThresholds": z.nullable(z.array(z.int()).describe("As on the ride's day")),
get "comparison"(){
                return z.union([referenceRideSchema, z.null()]).describe("For a ride with isPersonalBest, the best that it beat; otherwise the best other ride of its classType")
              },
get "milestones"(){
                return z.array(milestoneSchema).describe("Those that this ride achieved")
              }
    }))

export const updateResultRequestSchema = z.object({
    "isExcludedFromBests": z.boolean()
    })

export const upcomingMilestoneSchema = z.object({
    "kind": z.enum(["classes", "energy"]),
"threshold": z.number(),
"progress": z.number().describe("The member's class count or total kJ")
    })

export const milestoneListSchema = z.object({
    get "items"(){
                return z.array(milestoneSchema)
              },
get "upcoming"(){
                return z.array(upcomingMilestoneSchema).describe("Every threshold not yet reached, ascending within its kind")
              }
    })

export const weekTotalSchema = z.object({
    "weekStart": z.iso.date().describe("A Monday"),
"classCount": z.int(),
"energy": z.number(),
"avgPowerW": z.nullable(z.int().describe("Weighted by time"))
    })

export const dayTotalSchema = z.object({
    "date": z.iso.date(),
"classCount": z.int(),
"energy": z.number()
    })

export const monthTotalSchema = z.object({
    "month": z.string().describe("yyyy-MM"),
"classCount": z.int()
    })

export const personalBestSchema = z.object({
    "classType": z.string(),
"resultId": z.uuid(),
"localDate": z.iso.date(),
"energy": z.number()
    })

export const historySummarySchema = z.object({
    "today": z.iso.date().describe("In the home studio's time zone"),
"classCount": z.int(),
"totalEnergy": z.number(),
"streakWeekCount": z.int().describe("Consecutive weeks with a ride; the current week does not break it before it ends"),
get "weeks"(){
                return z.array(weekTotalSchema).describe("The last 52, oldest first, ending with the current week")
              },
get "days"(){
                return z.array(dayTotalSchema).describe("The days with a ride in those weeks")
              },
get "months"(){
                return z.array(monthTotalSchema).describe("Every month with a ride")
              },
get "personalBests"(){
                return z.array(personalBestSchema)
              }
    })

export const putInstructorRequestSchema = z.object({
    "name": z.string().min(1).max(100),
"photoUrl": z.string().max(2000).nullish()
    })

export const bikeLayoutSchema = z.object({
    "bikeCount": z.int().min(1).max(500),
"columnCount": z.int().min(1).max(50),
"unavailableBikeNumbers": z.optional(z.array(z.int()).max(500).refine(items => new Set(items).size === items.length, { message: "Array entries must be unique" }))
    })

export const putClassRequestSchema = z.object({
    "instructorId": z.uuid(),
"name": z.string().min(1).max(100),
"description": z.string().max(2000).nullish(),
"classType": z.string().min(1).max(50),
"room": z.string().min(1).max(50),
"startAt": z.iso.datetime({ offset: true }),
"durationMin": z.int().min(1).max(360),
"capacity": z.int().min(1).max(500),
"waitlistCapacity": z.int().min(0).max(1000).describe("Unlimited when absent").nullish(),
"bookingOpensAt": z.iso.datetime({ offset: true }).nullish(),
get "bikeLayout"(){
                return z.union([bikeLayoutSchema, z.null()]).optional()
              }
    })

export const studioClassSessionSchema = z.lazy(() => classFieldsSchema)

export const classStateRequestSchema = z.object({
    "state": z.enum(["live", "finished", "cancelled"]),
"elapsedSeconds": z.optional(z.int().min(0).max(25200).describe("startedAt is the server's time minus this, so the studio's clock does not matter"))
    })

export const studioBookingSchema = z.lazy(() => bookingFieldsSchema).and(z.object({
    "fullName": z.string()
    }))

export const studioBookingListSchema = z.object({
    get "items"(){
                return z.array(studioBookingSchema)
              }
    })

/**
 * @description A reading outside its range is stored as missing, and the rest of the sample is kept.
 */
export const studioSampleSchema = z.object({
    "memberId": z.uuid(),
"t": z.int().describe("From 0 to the planned duration plus 1 hour, or the sample is skipped"),
"energy": z.number().describe("Cumulative kJ"),
"powerW": z.number().describe("0 to 2500").nullish(),
"hr": z.number().describe("25 to 250").nullish(),
"cadenceRpm": z.number().describe("0 to 250").nullish(),
"speedKmh": z.number().describe("0 to 150").nullish(),
"distanceKm": z.number().describe("Cumulative").nullish(),
"calories": z.number().describe("Cumulative").nullish()
    }).describe("A reading outside its range is stored as missing, and the rest of the sample is kept.")

export const studioSampleBatchSchema = z.object({
    get "samples"(){
                return z.array(studioSampleSchema.describe("A reading outside its range is stored as missing, and the rest of the sample is kept.")).max(5000)
              }
    })

export const ingestReceiptSchema = z.object({
    "storedCount": z.int(),
"skippedCount": z.int()
    })

/**
 * @description The three metrics are present only for a rider who shows them on the studio screen.
 */
export const displayRowSchema = z.object({
    "entryId": z.int(),
"label": z.string(),
"photoUrl": z.nullable(z.string()),
"rank": z.int(),
"energy": z.number(),
"hidden": z.boolean(),
"powerW": z.int().nullish(),
"cadenceRpm": z.int().nullish(),
"hr": z.int().nullish()
    }).describe("The three metrics are present only for a rider who shows them on the studio screen.")

export const classDisplaySchema = z.object({
    get "items"(){
                return z.array(displayRowSchema.describe("The three metrics are present only for a rider who shows them on the studio screen."))
              }
    })

export const publishedResultSchema = z.object({
    "memberId": z.uuid(),
"energy": z.number().min(0).max(100000),
"distanceKm": z.number().min(0).max(2000).nullish(),
"calories": z.number().min(0).max(100000).nullish(),
"avgPowerW": z.number().min(0).max(2500).nullish()
    })

export const publishResultsRequestSchema = z.object({
    get "results"(){
                return z.array(publishedResultSchema).max(500)
              }
    })

export const deletionRequestSchema = z.object({
    "memberId": z.uuid(),
"fullName": z.string(),
"email": z.string(),
"deletionRequestedAt": z.iso.datetime({ offset: true })
    })

export const deletionRequestListSchema = z.object({
    get "items"(){
                return z.array(deletionRequestSchema)
              }
    })