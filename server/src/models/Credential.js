import { DataTypes, Model } from 'sequelize';

export class Credential extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        passwordHash: DataTypes.TEXT,
      },
      { sequelize, tableName: 'credentials' },
    );
  }
}
