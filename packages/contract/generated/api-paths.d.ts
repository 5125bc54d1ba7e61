export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register this device's Expo push token */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        /** Remove this device's push token */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorInput: {
            /** @enum {string} */
            errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        Error: {
            /** @enum {string} */
            errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
