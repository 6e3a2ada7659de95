import { DataTypes, Model } from 'sequelize';

export class SessionResult extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        classId: DataTypes.UUID,
        memberId: DataTypes.UUID,
        studioId: DataTypes.UUID,
        instructorId: DataTypes.UUID,
        classType: DataTypes.TEXT,
        date: DataTypes.DATE,
        localDate: DataTypes.DATEONLY,
        durationMin: DataTypes.INTEGER,
        avgHr: DataTypes.INTEGER,
        maxHr: DataTypes.INTEGER,
        avgPowerW: DataTypes.INTEGER,
        maxPowerW: DataTypes.INTEGER,
        powerSeconds: DataTypes.INTEGER,
        avgCadenceRpm: DataTypes.INTEGER,
        distanceKm: DataTypes.DOUBLE,
        calories: DataTypes.DOUBLE,
        energy: DataTypes.DOUBLE,
        hasBikeData: DataTypes.BOOLEAN,
        rank: DataTypes.INTEGER,
        riders: DataTypes.INTEGER,
        zoneSeconds: DataTypes.ARRAY(DataTypes.INTEGER),
        zoneMaxHr: DataTypes.INTEGER,
        isPersonalBest: { type: DataTypes.BOOLEAN, defaultValue: false },
        isExcludedFromBests: { type: DataTypes.BOOLEAN, defaultValue: false },
      },
      { sequelize, tableName: 'session_results' },
    );
  }

  static associate({ ClassSession, Instructor, Member, RideSeries, Studio }) {
    this.belongsTo(ClassSession, { as: 'classSession', foreignKey: 'classId' });
    this.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
    this.belongsTo(Instructor, { as: 'instructor', foreignKey: 'instructorId' });
    this.belongsTo(Studio, { as: 'studio', foreignKey: 'studioId' });
    this.hasOne(RideSeries, { as: 'series', foreignKey: 'resultId' });
  }
}
