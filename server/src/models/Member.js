import { DataTypes, Model } from 'sequelize';

export class Member extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        authUid: DataTypes.UUID,
        email: DataTypes.TEXT,
        fullName: DataTypes.TEXT,
        displayName: DataTypes.TEXT,
        photoKey: DataTypes.UUID,
        weightKg: DataTypes.DOUBLE,
        birthYear: DataTypes.INTEGER,
        maxHr: DataTypes.INTEGER,
        units: { type: DataTypes.TEXT, defaultValue: 'metric' },
        remindersEnabled: { type: DataTypes.BOOLEAN, defaultValue: true },
        homeStudioId: DataTypes.UUID,
        deletionRequestedAt: DataTypes.DATE,
        createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      },
      { sequelize, tableName: 'members' },
    );
  }

  static associate({ Credential, PrivacySettings, Studio }) {
    this.belongsTo(Credential, { as: 'credential', foreignKey: 'authUid' });
    this.belongsTo(Studio, { as: 'homeStudio', foreignKey: 'homeStudioId' });
    this.hasOne(PrivacySettings, { as: 'privacy', foreignKey: 'memberId' });
  }
}
