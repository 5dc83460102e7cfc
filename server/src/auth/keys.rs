use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use super::email::Email;
use super::session::Session;

const MIN_SECRET_BYTES: usize = 32;
const TOKEN_ALGORITHM: Algorithm = Algorithm::HS256;

/// Everything that is signed or hashed with `JWT_SECRET`.
pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    sid: Uuid,
    exp: i64,
}

impl Keys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let secret = secret.as_bytes();
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_SECRET_BYTES} bytes, but has {}",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(TOKEN_ALGORITHM),
            hmac: Hmac::new_from_slice(secret)?,
        })
    }

    pub(super) fn encode_token(
        &self,
        session: Session,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let header = Header::new(TOKEN_ALGORITHM);
        let claims = Claims { sub: session.user_id, sid: session.id, exp: expires_at.timestamp() };
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    /// Returns the session that an authentic, unexpired `token` names. It may have been revoked.
    pub(super) fn decode_token(&self, token: &str) -> Option<Session> {
        let Claims { sub, sid, .. } =
            jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?.claims;
        Some(Session { id: sid, user_id: sub })
    }

    pub(super) fn hash_code(&self, email: &Email, code: &str) -> Vec<u8> {
        let hmac = self.compute_hmac(&["code", email.as_str(), code]);
        hmac.finalize().into_bytes().to_vec()
    }

    /// Compares in constant time.
    pub(super) fn verify_code(&self, email: &Email, code: &str, expected_hmac: &[u8]) -> bool {
        let hmac = self.compute_hmac(&["code", email.as_str(), code]);
        hmac.verify_slice(expected_hmac).is_ok()
    }

    pub(super) fn hash_rate_limit_subject(&self, subject: &str) -> Vec<u8> {
        let hmac = self.compute_hmac(&["rate-limit", subject]);
        hmac.finalize().into_bytes().to_vec()
    }

    /// NUL terminates each part, so that no input here is also the signed part of a token.
    fn compute_hmac(&self, parts: &[&str]) -> Hmac<Sha256> {
        parts.iter().fold(self.hmac.clone(), |hmac, part| hmac.chain_update(part).chain_update([0]))
    }
}
