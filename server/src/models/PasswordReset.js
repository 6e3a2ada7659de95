import { DataTypes, Model } from 'sequelize';

export class PasswordReset extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        memberId: DataTypes.UUID,
        tokenHash: DataTypes.TEXT,
        expiresAt: DataTypes.DATE,
      },
      { sequelize, tableName: 'password_resets' },
    );
  }

  static associate({ Member }) {
    this.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
  }
}
