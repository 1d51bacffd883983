export * from './accountRequests';
export * from './backupRequests';
export { checkEntitlement, deleteCloudData } from './callables';
