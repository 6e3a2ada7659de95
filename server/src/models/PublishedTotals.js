import { DataTypes, Model } from 'sequelize';

/** A studio's own totals for one rider. Each one that is not null overrides the computed total. */
export class PublishedTotals extends Model {
  static initialize(sequelize) {
    this.init(
      {
        classId: { type: DataTypes.UUID, primaryKey: true },
        memberId: { type: DataTypes.UUID, primaryKey: true },
        energy: DataTypes.DOUBLE,
        distanceKm: DataTypes.DOUBLE,
        calories: DataTypes.DOUBLE,
        avgPowerW: DataTypes.DOUBLE,
      },
      { sequelize, tableName: 'published_totals' },
    );
  }
}
