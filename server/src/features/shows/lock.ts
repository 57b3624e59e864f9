export { writeAs, type MemberWrite as Work } from '../../access/checked-write';
export { lockShow, lockShowOf } from '../../access/show-locks';
