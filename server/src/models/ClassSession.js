import { addMinutes, subMinutes } from 'date-fns';
import { DataTypes, Model } from 'sequelize';

const CHECK_IN_MINUTES_BEFORE_START = 30;
const CHECK_IN_MINUTES_AFTER_START = 10;

export class ClassSession extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        studioId: DataTypes.UUID,
        instructorId: DataTypes.UUID,
        name: DataTypes.TEXT,
        description: DataTypes.TEXT,
        classType: DataTypes.TEXT,
        room: DataTypes.TEXT,
        startAt: DataTypes.DATE,
        durationMin: DataTypes.INTEGER,
        capacity: DataTypes.INTEGER,
        bookedCount: { type: DataTypes.INTEGER, defaultValue: 0 },
        waitlistCapacity: DataTypes.INTEGER,
        bookingOpensAt: DataTypes.DATE,
        bikeLayout: DataTypes.JSONB,
        state: { type: DataTypes.TEXT, defaultValue: 'scheduled' },
        startedAt: DataTypes.DATE,
        finishedAt: DataTypes.DATE,
        remindedAt: DataTypes.DATE,
        hasFrozenRanks: { type: DataTypes.BOOLEAN, defaultValue: false },
      },
      { sequelize, tableName: 'class_sessions' },
    );
  }

  static associate({ Booking, Instructor, Studio }) {
    this.belongsTo(Studio, { as: 'studio', foreignKey: 'studioId' });
    this.belongsTo(Instructor, { as: 'instructor', foreignKey: 'instructorId' });
    this.hasMany(Booking, { as: 'bookings', foreignKey: 'classId' });
  }

  /** The planned end. */
  get endAt() {
    return addMinutes(this.startAt, this.durationMin);
  }

  /** Booking, cancellation, bike changes and waitlist promotion all end when this turns false. */
  get isUpcoming() {
    return this.state === 'scheduled' && new Date() < this.startAt;
  }

  get freeSpotCount() {
    return Math.max(0, this.capacity - this.bookedCount);
  }

  get checkInOpensAt() {
    return subMinutes(this.startAt, CHECK_IN_MINUTES_BEFORE_START);
  }

  get checkInClosesAt() {
    return addMinutes(this.startAt, CHECK_IN_MINUTES_AFTER_START);
  }
}
