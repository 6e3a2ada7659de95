import { DataTypes, Model } from 'sequelize';

export class Milestone extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        memberId: DataTypes.UUID,
        resultId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        threshold: DataTypes.DOUBLE,
        achievedAt: DataTypes.DATE,
      },
      { sequelize, tableName: 'milestones' },
    );
  }

  static associate({ SessionResult }) {
    this.belongsTo(SessionResult, { as: 'result', foreignKey: 'resultId' });
  }
}
