import { DataTypes, Model } from 'sequelize';

/** A ride's readings: one array element per second from t = 0, null where there is none. */
export class RideSeries extends Model {
  static initialize(sequelize) {
    this.init(
      {
        resultId: { type: DataTypes.UUID, primaryKey: true },
        energy: DataTypes.ARRAY(DataTypes.DOUBLE),
        powerW: DataTypes.ARRAY(DataTypes.SMALLINT),
        cadenceRpm: DataTypes.ARRAY(DataTypes.SMALLINT),
        speedKmh: DataTypes.ARRAY(DataTypes.DOUBLE),
        distanceKm: DataTypes.ARRAY(DataTypes.DOUBLE),
        studioHr: DataTypes.ARRAY(DataTypes.SMALLINT),
        strapHr: DataTypes.ARRAY(DataTypes.SMALLINT),
        studioCalories: DataTypes.DOUBLE,
      },
      { sequelize, tableName: 'ride_series' },
    );
  }
}
