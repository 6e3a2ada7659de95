import { DataTypes, Model } from 'sequelize';

export class Instructor extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        studioId: DataTypes.UUID,
        name: DataTypes.TEXT,
        photoUrl: DataTypes.TEXT,
      },
      { sequelize, tableName: 'instructors' },
    );
  }
}
