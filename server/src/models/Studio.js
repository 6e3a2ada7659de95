import { DataTypes, Model } from 'sequelize';

export class Studio extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        name: DataTypes.TEXT,
        city: DataTypes.TEXT,
        timezone: DataTypes.TEXT,
        hasNumberedBikes: { type: DataTypes.BOOLEAN, defaultValue: false },
        joinCode: DataTypes.TEXT,
        apiKeyHash: DataTypes.TEXT,
        createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      },
      { sequelize, tableName: 'studios' },
    );
  }
}
