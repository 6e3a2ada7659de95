import { DataTypes, Model } from 'sequelize';

export class PasswordReset extends Model {
  static initialize(sequelize) {
    this.init(
      {
        tokenHash: { type: DataTypes.TEXT, primaryKey: true },
        memberId: DataTypes.UUID,
        expiresAt: DataTypes.DATE,
      },
      { sequelize, tableName: 'password_resets' },
    );
  }
}
