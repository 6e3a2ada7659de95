import { DataTypes, Model } from 'sequelize';

export class PrivacySettings extends Model {
  static initialize(sequelize) {
    this.init(
      {
        memberId: { type: DataTypes.UUID, primaryKey: true },
        incognito: { type: DataTypes.BOOLEAN, defaultValue: false },
        showOnLeaderboard: { type: DataTypes.BOOLEAN, defaultValue: true },
        showRealName: { type: DataTypes.BOOLEAN, defaultValue: false },
        showPhoto: { type: DataTypes.BOOLEAN, defaultValue: false },
        showMetricsOnScreen: { type: DataTypes.BOOLEAN, defaultValue: false },
        updatedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      },
      { sequelize, tableName: 'privacy_settings' },
    );
  }
}
