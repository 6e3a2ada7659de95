import { DataTypes, Model } from 'sequelize';

export class Session extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        memberId: DataTypes.UUID,
        tokenHash: DataTypes.TEXT,
        devicePlatform: DataTypes.TEXT,
        deviceToken: DataTypes.TEXT,
        createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      },
      { sequelize, tableName: 'sessions' },
    );
  }

  static associate({ Member }) {
    this.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
  }
}
