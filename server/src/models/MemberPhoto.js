import { DataTypes, Model } from 'sequelize';

export class MemberPhoto extends Model {
  static initialize(sequelize) {
    this.init(
      {
        memberId: { type: DataTypes.UUID, primaryKey: true },
        jpeg: DataTypes.BLOB,
      },
      { sequelize, tableName: 'member_photos' },
    );
  }

  static associate({ Member }) {
    this.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
  }
}
