import { DataTypes, Model } from 'sequelize';

export class Notification extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        memberId: DataTypes.UUID,
        classId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        title: DataTypes.TEXT,
        body: DataTypes.TEXT,
        createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
        readAt: DataTypes.DATE,
      },
      { sequelize, tableName: 'notifications' },
    );
  }

  static associate({ ClassSession }) {
    this.belongsTo(ClassSession, { as: 'classSession', foreignKey: 'classId' });
  }
}
