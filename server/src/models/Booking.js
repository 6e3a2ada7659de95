import { DataTypes, Model } from 'sequelize';

/** The statuses that count towards a class's bookedCount. */
export const SPOT_STATUSES = ['booked', 'checkedIn', 'attended', 'noShow'];

/** The statuses of a member who has checked in. */
export const RIDER_STATUSES = ['checkedIn', 'attended'];

/** The statuses of a booking that is neither cancelled nor settled by the class's finish. */
export const OPEN_STATUSES = ['booked', 'waitlisted', 'checkedIn'];

/** A cancelled booking holds no bike, waitlist position or leaderboard entry. */
export const CANCELLED_ATTRIBUTES = {
  status: 'cancelled',
  bikeNumber: null,
  waitlistPos: null,
  waitlistExpiresAt: null,
  entryId: null,
  checkedInAt: null,
};

export class Booking extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        classId: DataTypes.UUID,
        memberId: DataTypes.UUID,
        status: DataTypes.TEXT,
        bikeNumber: DataTypes.INTEGER,
        waitlistPos: DataTypes.INTEGER,
        waitlistExpiresAt: DataTypes.DATE,
        initialWaitlistPos: DataTypes.INTEGER,
        promotedAt: DataTypes.DATE,
        entryId: DataTypes.INTEGER,
        createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
        checkedInAt: DataTypes.DATE,
      },
      { sequelize, tableName: 'bookings' },
    );
  }

  static associate({ ClassSession, Member }) {
    this.belongsTo(ClassSession, { as: 'classSession', foreignKey: 'classId' });
    this.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
  }
}
